import type { ColorName } from './theme';

/** An ink and the tint that it keeps its contrast on. */
export const TONES = {
  neutral: { ink: 'text', ground: 'fill' },
  accent: { ink: 'accent', ground: 'accentTint' },
  arrived: { ink: 'arrived', ground: 'arrivedTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;
