/** Words that many screens share. */
export const common = {} as const;
