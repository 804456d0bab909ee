/** Onboarding, Home, Join and Share. */
export const entry = {} as const;
