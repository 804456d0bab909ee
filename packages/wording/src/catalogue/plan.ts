/** Create, Edit, the destination picker, the map and Calendar. */
export const plan = {} as const;
