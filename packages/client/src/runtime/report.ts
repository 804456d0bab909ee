/** For `catch` on background work: a device feature that fails must not take the rest with it. */
export function report(error: unknown): void {
  console.warn(error);
}
