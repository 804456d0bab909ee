import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Drawer',
    screens: {
      Drawer: { screens: { Home: '', Calendar: 'calendar', Settings: 'settings' } },
      Create: 'create',
      Join: 'join/:code?',
      Meetup: 'meetup/:meetupId',
      Edit: 'meetup/:meetupId/edit',
      Share: 'meetup/:meetupId/share',
      WhatsShared: 'whats-shared',
    },
  },
};

/** The button that led here is hidden now, so keyboards and screen readers restart at the heading. */
function focusNewScreen(): void {
  requestAnimationFrame(() => {
    const isShown = (element: Element): boolean =>
      element.getClientRects().length > 0 && !element.closest('[aria-hidden=true], [inert]');
    const focused = document.activeElement;
    if (focused && focused !== document.body && isShown(focused)) return;
    const heading = [...document.querySelectorAll('h1')].find(isShown);
    heading?.setAttribute('tabindex', '-1');
    heading?.focus({ preventScroll: true });
  });
}

/** Gives each screen an address that survives a reload and the browser's Back. */
export const addressBar = {
  linking,
  // The title belongs to the live view.
  documentTitle: { enabled: false },
  onStateChange: focusNewScreen,
};
