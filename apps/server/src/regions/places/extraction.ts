import type { Point } from './node-store';
import type { Tags } from './pbf-blocks';

export interface Extraction {
  /** A places file if its name ends in `.json`, otherwise an `.osm.pbf` extract. */
  source: string;
  /** Gets one pack for each area, named by the area's id. */
  outDir: string;
  regionName: string;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  /** Takes ways and multipolygons for the map, which saves reading the extract twice. */
  shapes?: {
    wants(tags: Tags): boolean;
    /** A multipolygon's ways come unjoined. Lines break where the extract lacks a node. */
    add(tags: Tags, lines: Point[][]): void;
  };
}
