// An iPad calls itself a Mac, but no Mac has a touch screen.
const isIos = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
const isInstalled = matchMedia('(display-mode: standalone)').matches;

/** iOS gives notifications only to a site that was opened from the Home Screen. */
export const mustInstallForNotifications: boolean = isIos && !isInstalled && isSecureContext;
