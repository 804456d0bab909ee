/** The file cannot be imported. The message says why, and is fit to print as it is. */
export class SourceError extends Error {}
