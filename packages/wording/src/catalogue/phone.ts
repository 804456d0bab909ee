/** What only the phone app needs saying. */
export const phone = {
  /** Android's name for the app's alerts in its notification settings. */
  alertsChannel: 'Reminders and changes',
  /** Android shows these for as long as it gives the app fixes with the screen locked. */
  sharingTitle: 'Sharing your arrival time',
  sharingBody: 'Your position stays on this phone.',
} as const;
