/** What only a browser needs saying. */
export const web = {} as const;
