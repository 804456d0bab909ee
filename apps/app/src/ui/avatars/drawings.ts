export interface Drawing {
  ground: string;
  strokes: { d: string; fill?: string; stroke?: string; width?: number }[];
}

export const DRAWINGS: Drawing[] = [
  {
    ground: '#FFD9B8',
    strokes: [{ d: 'M14 34a18 18 0 1 0 36 0a18 18 0 1 0-36 0', fill: '#E8742C' }],
  },
];
