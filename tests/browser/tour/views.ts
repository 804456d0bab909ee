const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** The ways in which each stop of the tour is looked at. */
export const VIEWS = {
  light: { size: PHONE, colorScheme: 'light', text: '100%' },
  dark: { size: PHONE, colorScheme: 'dark', text: '100%' },
  narrow: { size: SMALL_PHONE, colorScheme: 'light', text: '100%' },
  'large-text': { size: SMALL_PHONE, colorScheme: 'light', text: '200%' },
};

export async function showAs(page, { size, colorScheme, text }) {
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((fontSize) => {
    document.documentElement.style.fontSize = fontSize;
  }, text);
  await untilStill(page);
}

/** Resolves once the page has neither changed nor moved for a few frames. Spinners aside. */
export function untilStill(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let calmFrames = 0;
    const observer = new MutationObserver(() => {
      calmFrames = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const ends = (each) => each.effect.getTiming().iterations === 1 && each.playState === 'running';
    while (++calmFrames <= 3) {
      await new Promise(requestAnimationFrame);
      // React Native's `onLayout` reports in a task of its own.
      await new Promise(setTimeout);
      if (document.getAnimations().some(ends)) calmFrames = 0;
    }
    observer.disconnect();
  });
}
