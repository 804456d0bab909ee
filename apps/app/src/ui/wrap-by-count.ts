/** Lets "2 here · 3 on the way" wrap only between its counts, so no line ends on a bare number. */
export function wrapByCount(counts: string): string {
  return counts.replace(/([^·]) /g, '$1\u00a0');
}
