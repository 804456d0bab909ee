import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Destination } from '@meetup-eta/core';
import { openActor } from './embedded';
import type { Router } from './router';

/** Valhalla's folders for motorways to primary roads, and for secondary and tertiary ones. */
const MAIN_LEVELS = ['0', '1'];
/** Its third level holds all other streets, in tiles of this many degrees. */
const TILE_DEGREES = 0.25;
/** Side streets this many degrees from the destination are kept, to join it to the main roads. */
const NEARBY = 0.05;

/**
 * Lends a router that lacks the side streets far from the destination. Valhalla's isochrones
 * cannot be told to skip them, but they pass over tiles that are missing.
 */
export async function withMainRoads<Result>(
  graphDir: string,
  destination: Destination,
  use: (router: Router) => Promise<Result>,
): Promise<Result> {
  const view = await mkdtemp(join(tmpdir(), 'meetup-eta-main-roads-'));
  try {
    for (const path of [...MAIN_LEVELS, ...streetTilesAround(destination)]) {
      await mkdir(dirname(join(view, path)), { recursive: true });
      await symlink(join(graphDir, path), join(view, path));
    }
    return await use(openActor(view));
  } finally {
    await rm(view, { recursive: true });
  }
}

function streetTilesAround({ lat, lon }: Destination): Set<string> {
  const around = (degrees: number): number[] =>
    [-NEARBY, NEARBY].map((offset) => Math.floor((degrees + offset) / TILE_DEGREES));
  const ids = around(lat + 90).flatMap((row) =>
    around(lon + 180).map((column) => (row * 360) / TILE_DEGREES + column),
  );
  return new Set(ids.map((id) => `2${`${id}`.padStart(9, '0').replace(/.../g, '/$&')}.gph`));
}
