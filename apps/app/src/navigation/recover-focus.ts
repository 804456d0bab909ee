/** A phone's screen reader moves on by itself when what it was on goes. */
export function recoverFocus(): void {}
