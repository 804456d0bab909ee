/** A phone has none. Its links are read by `readLink`. */
export const addressBar = {};
