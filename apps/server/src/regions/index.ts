import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Area, Destination, Region } from '@meetup-eta/core';
import type { Logger } from 'pino';
import { covers } from './bounds';
import { Catalogue, REGION_PARTS } from './catalogue';
import { type BuilderLimits, FieldBuilder } from './field/field-builder';
import { MapReader } from './map/map-reader';
import { findGraphBuilder } from './valhalla/embedded';
import type { RoadSource } from './valhalla/router';

/** The imported regions as they are now: one added or removed meanwhile shows in the next call. */
export interface Regions {
  list(): Region[];
  areas(): Area[];
  placePack(areaId: string): Promise<Uint8Array | null>;
  /** A gzipped Mapbox vector tile. */
  mapTile(z: number, x: number, y: number): Promise<Uint8Array | null>;
  /** Null where no known road is near. Rejects on a crash, the time limit or a full queue. */
  buildField(destination: Destination): Promise<Uint8Array | null>;
  close(): Promise<void>;
}

export interface RegionSettings {
  dataDir: string;
  /** A Valhalla server to ask in place of the regions' own roads. */
  valhallaUrl?: string | null;
  log: Pick<Logger, 'warn'>;
  limits?: BuilderLimits;
}

export function openRegions({ dataDir, valhallaUrl, log, limits }: RegionSettings): Regions {
  const catalogue = new Catalogue(resolve(dataDir));
  const builder = new FieldBuilder(limits);
  const maps = new MapReader();
  const hasValhalla = findGraphBuilder() !== null;
  const atStart = catalogue.read();
  if (!valhallaUrl && atStart.regions.some((region) => region.hasRoads)) {
    if (!hasValhalla) log.warn('Travel times are approximate: Valhalla is not installed.');
    else if (atStart.networks.length === 0) {
      log.warn('Travel times are approximate: add a region again to build the roads.');
    }
  }

  const roadsAround = (destination: Destination): RoadSource[] => {
    if (valhallaUrl) return [{ url: valhallaUrl }];
    return (hasValhalla ? catalogue.read().networks : [])
      .filter((network) => covers(network.bounds, destination))
      .map((network) => ({ graphDir: catalogue.pathOf(network) }));
  };

  return {
    list: () => catalogue.read().regions.map(({ folder, areas, ...region }) => region),
    areas: () => catalogue.read().regions.flatMap((region) => region.areas),

    async placePack(areaId) {
      const region = catalogue
        .read()
        .regions.find(({ areas }) => areas.some(({ id }) => id === areaId));
      return region ? readFile(catalogue.pathOf(region, REGION_PARTS.places, areaId)) : null;
    },

    async mapTile(z, x, y) {
      const mapped = catalogue.read().regions.filter((region) => region.hasRoads);
      const files = mapped.map((region) => catalogue.pathOf(region, REGION_PARTS.map));
      return maps.tile(files, z, x, y);
    },

    async buildField({ lat, lon }) {
      const destination = { lat, lon };
      const sources = roadsAround(destination);
      if (sources.length === 0) return null;
      return builder.build({ sources, destination }).catch((error: Error) => {
        log.warn({ reason: error.message }, 'A travel-time field could not be built.');
        throw error;
      });
    },

    async close() {
      maps.close();
      await builder.close();
    },
  };
}
