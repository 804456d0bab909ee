interface Tagged {
  id: number;
  tags?: Record<string, string>;
}

/** In the order that a sorted extract has them. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmNode extends Tagged {
  type: 'node';
  lat: number;
  lon: number;
}

export interface OsmWay extends Tagged {
  type: 'way';
  refs: number[];
}

export interface OsmRelation extends Tagged {
  type: 'relation';
  members: { type: (typeof ELEMENT_TYPES)[number]; ref: number; role: string }[];
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;
