import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { takeLock } from '../../file-lock';
import { Catalogue, type StoredRegion } from '../catalogue';
import type { ChangeOptions } from './change-options';
import { buildNetworks } from './networks';

const LOCK_FILE = 'lock';

/**
 * Changes the set of regions wholly or not at all. `edit` writes new folders only and returns the
 * regions as they should be. Whatever the catalogue does not name afterwards is removed.
 */
export async function changeRegions(
  options: ChangeOptions,
  edit: (catalogue: Catalogue) => Promise<StoredRegion[]>,
): Promise<StoredRegion[]> {
  const catalogue = new Catalogue(resolve(options.dataDir));
  await mkdir(catalogue.dir, { recursive: true });
  const lock = takeLock(
    join(catalogue.dir, LOCK_FILE),
    'Another command is changing the regions. Try again when it has ended.',
  );
  try {
    // An import that was killed outright could not tidy up.
    await sweep(catalogue);
    const regions = await edit(catalogue);
    const networks = await buildNetworks(catalogue, regions, options);
    options.signal?.throwIfAborted();
    catalogue.write({ regions, networks });
    return regions;
  } finally {
    await sweep(catalogue).finally(() => lock.close());
  }
}

async function sweep(catalogue: Catalogue): Promise<void> {
  const { regions, networks } = catalogue.read();
  const kept = [...regions, ...networks].map(({ folder }) => folder);
  for (const entry of await readdir(catalogue.dir)) {
    // People keep their downloads in this folder too.
    const isOurs = /^(region|roads)-[0-9a-f]{16}\b/.test(entry);
    if (isOurs && !kept.includes(entry)) {
      await rm(join(catalogue.dir, entry), { recursive: true, force: true });
    }
  }
}
