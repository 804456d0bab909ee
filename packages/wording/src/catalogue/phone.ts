/** What only the phone app needs saying. */
export const phone = {} as const;
