import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openRegions } from '../../src/regions';
import { addRegion } from '../../src/regions/import/add-region';
import { writeExtract } from '../../src/regions/osm/write-extract';
import { timeTrips } from '../../src/regions/trips/time-trips';

/** A scratch folder with a data folder in it, both gone when the test ends. */
export function openWorkshop() {
  const dir = mkdtempSync(join(tmpdir(), 'meetup-eta-regions-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  const dataDir = join(dir, 'data');
  const warnings = [];
  return {
    dir,
    dataDir,
    warnings,
    open(settings = {}) {
      const log = { warn: (details) => warnings.push(details) };
      const regions = openRegions({ dataDir, log, ...settings });
      onTestFinished(() => regions.close());
      return regions;
    },
    async add(name, elements, options = {}) {
      const location = join(dir, `${name}.osm.pbf`);
      await writeExtract(location, elements);
      return addRegion({ dataDir, source: { name, location }, ...options });
    },
  };
}

/** What a phone computes from each spot. */
export function travels(regions, mode, spots, to) {
  return timeTrips(
    spots.map((from) => ({ mode, from, to })),
    regions,
  );
}

/** A web server on loopback for the length of the test. Resolves to its address. */
export async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
