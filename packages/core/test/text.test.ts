import { describe, expect, it } from 'vitest';
import { profileInput } from '../src';

const nameFrom = (displayName) =>
  profileInput.safeParse({ displayName, avatarId: 0 }).data?.displayName;

describe("people's text", () => {
  it('counts a family emoji as one character', () => {
    expect(nameFrom('👨‍👩‍👧‍👦'.repeat(30))).toBe('👨‍👩‍👧‍👦'.repeat(30));
    expect(nameFrom('👨‍👩‍👧‍👦'.repeat(31))).toBeUndefined();
  });

  it('loses padding, line breaks, control characters and direction overrides', () => {
    expect(nameFrom('  Mara\r\n\u0000\u202etsoH\u2066 ')).toBe('Mara tsoH');
  });

  it('keeps the joiner that Persian needs', () => {
    expect(nameFrom('علی\u200cرضا')).toBe('علی\u200cرضا');
  });

  it('is the same however an accent was typed', () => {
    expect(nameFrom('Zoe\u0308')).toBe('Zoë');
  });

  it.each(['', '   ', '\u200b\u200d', '\u3164', `a${'\u0301'.repeat(2000)}`])(
    'refuses name %#',
    (name) => {
      expect(nameFrom(name)).toBeUndefined();
    },
  );
});
