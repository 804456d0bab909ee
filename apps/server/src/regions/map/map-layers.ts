export const ZOOM = { min: 8, max: 14, names: 13 } as const;
export const TILE_EXTENT = 4096;

export type Tags = Readonly<Record<string, string | undefined>>;
export type Line = [lon: number, lat: number][];

/** How something in OpenStreetMap shows on the map. */
export interface Look {
  layer: 'parks' | 'water' | 'waterways' | 'roads';
  class?: string;
  minZoom: number;
}

const road = (kind: string, minZoom: number): Look => ({ layer: 'roads', class: kind, minZoom });
const waterway = (kind: string, minZoom: number): Look => ({
  layer: 'waterways',
  class: kind,
  minZoom,
});

export const COAST = waterway('coast', 8);
export const SEA: Look = { layer: 'water', minZoom: 8 };

/** The first row that matches counts. */
const LOOKS: [key: string, values: RegExp, look: Look][] = [
  ['highway', /^(motorway|trunk)(_link)?$/, road('motorway', 8)],
  ['highway', /^primary(_link)?$/, road('major', 8)],
  ['highway', /^(secondary|tertiary)(_link)?$/, road('major', 10)],
  ['highway', /^(residential|unclassified|living_street|pedestrian|road)$/, road('minor', 12)],
  ['highway', /^(service|track)$/, road('service', 14)],
  ['highway', /^(footway|path|cycleway|steps|bridleway)$/, road('path', 14)],
  ['railway', /^(rail|light_rail|narrow_gauge)$/, road('rail', 12)],
  ['natural', /^coastline$/, COAST],
  ['waterway', /^(river|canal)$/, waterway('river', 10)],
  ['waterway', /^stream$/, waterway('stream', 14)],
  ['natural', /^water$/, { layer: 'water', minZoom: 8 }],
  ['waterway', /^(riverbank|dock)$/, { layer: 'water', minZoom: 8 }],
  ['landuse', /^(reservoir|basin)$/, { layer: 'water', minZoom: 8 }],
  ['leisure', /^(park|garden|recreation_ground)$/, { layer: 'parks', minZoom: 11 }],
  ['landuse', /^(forest|cemetery|village_green)$/, { layer: 'parks', minZoom: 11 }],
  ['natural', /^wood$/, { layer: 'parks', minZoom: 11 }],
];

export function lookOf(tags: Tags): Look | null {
  const look = LOOKS.find(([key, values]) => values.test(tags[key] ?? ''))?.[2];
  const runsUnderground = tags.tunnel !== undefined && tags.tunnel !== 'no' && !tags.highway;
  return look && !runsUnderground ? look : null;
}

export function isArea({ layer }: Look): boolean {
  return layer === 'parks' || layer === 'water';
}
