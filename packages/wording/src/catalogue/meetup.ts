/** The Meetup screen, scheduled and live. */
export const meetup = {} as const;
