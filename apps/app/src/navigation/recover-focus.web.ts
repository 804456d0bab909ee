/** If the button that had the focus is gone, keyboards and screen readers restart at the heading. */
export function recoverFocus(): void {
  requestAnimationFrame(() => {
    const isShown = (element: Element): boolean =>
      element.getClientRects().length > 0 && !element.closest('[aria-hidden=true], [inert]');
    const focused = document.activeElement;
    if (focused && focused !== document.body && isShown(focused)) return;
    const heading = [...document.querySelectorAll('h1')].find(isShown);
    heading?.setAttribute('tabindex', '-1');
    heading?.focus({ preventScroll: true });
  });
}
