/** One path on a canvas of 64 by 64. */
export interface Mark {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export interface Drawing {
  ground: string;
  marks: Mark[];
}

export const INK = '#2B2226';
export const WHITE = '#FFFFFF';
export const CREAM = '#FFF4E4';
export const PINK = '#F59BAA';

export function drawing(ground: string, ...marks: (Mark | Mark[])[]): Drawing {
  return { ground, marks: marks.flat() };
}

/** `soften` rounds the corners by that much. */
export function shape(d: string, fill: string, soften = 0): Mark {
  return soften ? { d, fill, stroke: fill, strokeWidth: soften } : { d, fill };
}

export function line(d: string, stroke = INK, strokeWidth = 1.5): Mark {
  return { d, fill: 'none', stroke, strokeWidth };
}

type Oval = [x: number, y: number, rx: number, ry: number];

export function oval([x, y, rx, ry]: Oval, fill: string, degrees = 0): Mark {
  const turn = (degrees * Math.PI) / 180;
  const [dx, dy] = [rx * Math.cos(turn), rx * Math.sin(turn)];
  const arc = `A${rx} ${ry} ${degrees} 0 0`;
  const start = `${x - dx} ${y - dy}`;
  return shape(`M${start}${arc} ${x + dx} ${y + dy}${arc} ${start}Z`, fill);
}

export function dot(x: number, y: number, radius: number, fill: string): Mark {
  return oval([x, y, radius, radius], fill);
}

/** Dots around a circle, for a mane or a fleece. */
export function ruff(
  y: number,
  reach: number,
  count: number,
  radius: number,
  fill: string,
): Mark[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return dot(32 + reach * Math.sin(angle), y - reach * Math.cos(angle), radius, fill);
  });
}

/** The left half, and its mirror image on the right. */
export function pair(...left: Mark[]): Mark[] {
  return [...left, ...left.map((mark) => ({ ...mark, transform: 'matrix(-1 0 0 1 64 0)' }))];
}

/** `x` is the left eye's. Both catch the light on the same side. */
export function eyes(x: number, y: number, radius = 2.5): Mark[] {
  return [x, 64 - x].flatMap((at) => [
    dot(at, y, radius, INK),
    dot(at + radius * 0.3, y - radius * 0.35, radius * 0.34, WHITE),
  ]);
}

export function cheeks(x: number, y: number, fill = PINK): Mark[] {
  return pair(oval([x, y, 3, 2], fill));
}

export function smile(y: number, width = 4): Mark {
  return line(`M${32 - width} ${y}q${width} ${width * 0.9} ${2 * width} 0`);
}

/** A nose with a two-lobed mouth under it. */
export function snout(y: number, width = 2.8, fill = INK): Mark[] {
  return [
    ...pair(line(`M32 ${y}v3q-1.8 2.6-4.2 .6`, INK, 1.3)),
    oval([32, y, width, width * 0.72], fill),
  ];
}
