import { words } from '@meetup-eta/wording';
import { type ReactElement, useEffect, useRef } from 'react';
import type { MenuFocusProps } from './menu-focus';

/** Keeps the keyboard out of a closed drawer, brings it into an open one, and hands it back. */
export function MenuFocus({ isOpen, children }: MenuFocusProps): ReactElement {
  const menu = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isOpen) return undefined;
    const opener = document.activeElement as HTMLElement | null;
    menu.current?.querySelector<HTMLElement>('[aria-current]')?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [isOpen]);
  return (
    <nav
      ref={menu}
      aria-label={words.common.menu}
      aria-hidden={!isOpen}
      inert={!isOpen}
      style={FILL}
    >
      {children}
    </nav>
  );
}

const FILL = { display: 'flex', flexDirection: 'column', height: '100%' } as const;
