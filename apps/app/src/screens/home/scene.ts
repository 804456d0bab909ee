// The Home illustration's geometry.
export const CANVAS = 320;
export const CENTRE = CANVAS / 2;
export const RINGS = [98, 146];
export const FRIEND_SIZE = 64;

export const PIN =
  'M160 193c-15-19-25-30-25-42a25 25 0 0 1 50 0c0 12-10 23-25 42Zm0-33a9.5 9.5 0 1 0 0-19 9.5 9.5 0 0 0 0 19Z';

export const FRIENDS = [
  { avatarId: 0, x: 14, y: 36, way: 'M83 77q33 8 45 36' },
  { avatarId: 2, x: 256, y: 70, way: 'M250 104q-27 3-41 27' },
  { avatarId: 3, x: 46, y: 248, way: 'M88 243q8-31 31-44' },
];
