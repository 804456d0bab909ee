import type { Meetup, Notice } from '@meetup-eta/core';
import { alerts } from './catalogue/alerts';

/** What people call a meetup. */
export function nameOf(meetup: Pick<Meetup, 'title' | 'destName'>): string {
  return meetup.title ?? meetup.destName;
}

export function describeNotice(notice: Notice): string {
  switch (notice.kind) {
    case 'went_live':
      return alerts.wentLive;
    case 'edited':
      return alerts.edited(notice.parts);
    case 'cancelled':
      return alerts.cancelled;
    case 'removed':
      return alerts.removed;
    case 'now_host':
      return alerts.nowHost;
    case 'repeated':
      return alerts.repeated;
    case 'cant_make_it':
      return alerts.cantMakeIt(notice.displayName);
  }
}
