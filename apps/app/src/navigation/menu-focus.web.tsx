import { words } from '@meetup-eta/wording';
import { useDrawerStatus } from '@react-navigation/drawer';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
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

/** Keeps the keyboard off the screen beneath an open drawer. */
export function BehindMenu({ children }: { children: ReactNode }): ReactElement {
  return (
    <div inert={useDrawerStatus() === 'open'} style={FILL}>
      {children}
    </div>
  );
}

const FILL = { display: 'flex', flexDirection: 'column', height: '100%' } as const;
