import { join } from 'node:path';
import { expect, it } from 'vitest';
import { EVERYDAY } from './cast';
import { LEGS } from './legs';
import { showAs, VIEWS } from './views';

/** By leg, each as STOP-VIEW. */
const FOR_THE_README = {
  invitation: ['invitation-light', 'plan-light'],
  live: ['live-light', 'live-dark'],
};

/** A folder for a picture of every stop in every view, in place of the README's few. */
const { ALL_SCREENSHOTS } = process.env;

it.for(Object.keys(ALL_SCREENSHOTS ? LEGS : FOR_THE_README))('pictures of "%s"', async (leg) => {
  const taken = [];
  await LEGS[leg]({ ...EVERYDAY, pixelRatio: ALL_SCREENSHOTS ? 1 : 2 }, async (page, stop) => {
    for (const [view, settings] of Object.entries(VIEWS)) {
      const name = `${stop}-${view}`;
      if (!ALL_SCREENSHOTS && !FOR_THE_README[leg].includes(name)) continue;
      await showAs(page, settings);
      await page.screenshot({ path: join(ALL_SCREENSHOTS ?? 'docs/screenshots', `${name}.png`) });
      taken.push(name);
    }
    await showAs(page, VIEWS.light);
  });
  expect(taken).toEqual(expect.arrayContaining(FOR_THE_README[leg] ?? []));
});
