// Each of these watches a page from now on, and gives a function that reads what it has seen.

/** The text of every element that matches, however briefly it was there. */
async function recordTexts(page, selector) {
  const texts = await page.evaluateHandle((wanted) => {
    const [seen, last] = [[], new WeakMap()];
    new MutationObserver(() => {
      for (const element of document.querySelectorAll(wanted)) {
        if (last.get(element) !== element.textContent) seen.push(element.textContent);
        last.set(element, element.textContent);
      }
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  }, selector);
  return () => texts.jsonValue();
}

export const recordHeadings = (page) => recordTexts(page, 'h1, h2');
export const recordToasts = (page) => recordTexts(page, '[data-sonner-toast] [data-description]');
/** What a screen reader is given to say. */
export const recordSpoken = (page) => recordTexts(page, '#announcements[aria-live] > *');

/** Every scale that a style has given to anything. */
export async function recordScales(page) {
  const scales = await page.evaluateHandle(() => {
    const seen = [];
    new MutationObserver(() => {
      for (const { style } of document.querySelectorAll('#root [style*="scale("]')) {
        seen.push(Number(/scale\((.+?)\)/.exec(style.transform)[1]));
      }
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    return seen;
  });
  return () => scales.jsonValue();
}
