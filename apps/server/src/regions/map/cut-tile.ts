import { gzipSync } from 'node:zlib';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { isArea, type Line, type Look, TILE_EXTENT, ZOOM } from './map-layers';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface Shape {
  look: Look;
  name?: string;
  /** One line, or an outline and its holes. */
  lines: Line[];
}

/** How far shapes reach past a tile's edge, so that wide lines show no seam. */
const BUFFER = 64;

export function tileBounds({ z, x, y }: Tile): Record<'west' | 'south' | 'east' | 'north', number> {
  const margin = BUFFER / TILE_EXTENT;
  const lonOf = (column: number): number => (column / 2 ** z) * 360 - 180;
  const latOf = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return {
    west: lonOf(x - margin),
    south: latOf(y + 1 + margin),
    east: lonOf(x + 1 + margin),
    north: latOf(y - margin),
  };
}

/** A gzipped vector tile, or null where none of the shapes shows in it. */
export function cutTile({ z, x, y }: Tile, shapes: Shape[]): Buffer | null {
  const options = { extent: TILE_EXTENT, buffer: BUFFER, maxZoom: ZOOM.max, clip: true };
  const layers = [...groupBy(shapes, (shape) => shape.look.layer)]
    .map(([layer, members]) => {
      const features = featuresOf(members, z >= ZOOM.names);
      const cut = geoJSONToTile({ type: 'FeatureCollection', features }, z, x, y, options);
      return [layer, cut] as const;
    })
    .filter(([, cut]) => cut?.features.length);
  if (layers.length === 0) return null;
  return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_EXTENT }));
}

/** Shapes that look alike become one feature, which states their properties once. */
function featuresOf(shapes: Shape[], withNames: boolean): Feature[] {
  const alike = groupBy(shapes, ({ look, name }) =>
    JSON.stringify({ class: look.class, name: withNames ? name : undefined }),
  );
  return [...alike].map(([properties, group]) => ({
    type: 'Feature',
    properties: JSON.parse(properties),
    geometry: group.some(({ look }) => isArea(look))
      ? { type: 'MultiPolygon', coordinates: group.map(({ lines }) => lines) }
      : { type: 'MultiLineString', coordinates: group.flatMap(({ lines }) => lines) },
  }));
}

function groupBy(shapes: Shape[], keyOf: (shape: Shape) => string): Map<string, Shape[]> {
  const groups = new Map<string, Shape[]>();
  for (const shape of shapes) {
    const key = keyOf(shape);
    if (!groups.get(key)?.push(shape)) groups.set(key, [shape]);
  }
  return groups;
}
