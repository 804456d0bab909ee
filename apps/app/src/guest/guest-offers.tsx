import type { ReactElement } from 'react';

/** The phone app is what a guest is offered, so here there is nothing to offer. */
export function GuestOffers(): ReactElement | null {
  return null;
}
