// Stands in for react-native-svg on the web, where each shape is simply the browser's own element.
// The library's web version adds 13 kB of parsers and touch handling that no drawing here uses.
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';

export default Svg;
