/** True only in an iPhone's browser: see the web twin. */
export const mustInstallForNotifications: boolean = false;
