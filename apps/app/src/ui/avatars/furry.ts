import {
  CREAM,
  cheeks,
  dot,
  drawing,
  eyes,
  INK,
  line,
  oval,
  PINK,
  pair,
  ruff,
  shape,
  smile,
  snout,
  WHITE,
} from './pen';

export const fox = drawing(
  '#FFDDBD',
  pair(shape('M14 28 15 11 28 21Z', '#E8702A', 3), shape('M17 23 17.5 16 23 20.5Z', '#7A3413', 1)),
  shape('M32 18C20 18 13 25 9 37c6 9 16 13 23 17 7-4 17-8 23-17C51 25 44 18 32 18Z', '#E8702A'),
  pair(shape('M9 37c9-4 19 0 23 12v5C25 50 15 46 9 37Z', WHITE)),
  eyes(23.5, 33),
  oval([32, 50, 3.4, 2.7], INK),
);

export const bear = drawing(
  '#CFE6F7',
  pair(dot(17, 20, 7, '#96603A'), dot(17, 20, 3.6, '#DDB088')),
  oval([32, 35, 20, 18], '#96603A'),
  oval([32, 42, 9, 7.5], '#F0D3B0'),
  eyes(23, 32),
  snout(40, 3.3),
);

export const rabbit = drawing(
  '#D9C8F5',
  pair(oval([24, 18, 5.4, 13.5], WHITE, -9), oval([24, 18.5, 2.5, 9], '#F9BCC7', -9)),
  oval([32, 41, 17, 14.5], WHITE),
  eyes(25, 38.5),
  cheeks(20.5, 44, '#F9BCC7'),
  snout(43, 2.1, '#E56F88'),
);

export const panda = drawing(
  '#B5E3CC',
  pair(dot(17, 20, 7, INK)),
  oval([32, 35, 20.5, 18], WHITE),
  pair(oval([23, 33.5, 5, 6.6], INK, 28), dot(24, 32.6, 1.8, WHITE)),
  snout(41.5),
);

export const cat = drawing(
  '#FFE7A6',
  pair(shape('M14.5 31 16 13 28 21Z', '#7F8798', 3), shape('M18 24 18.5 17.5 23.5 21Z', PINK, 1)),
  oval([32, 36, 20, 16.5], '#7F8798'),
  line('M32 21v5M27 22l.7 3.5M37 22l-.7 3.5', '#565D6C', 2),
  pair(oval([28.6, 43, 5, 4.4], WHITE), line('M20 41 8 39M20 44 9 46', INK, 1.1)),
  eyes(23.5, 34, 2.7),
  snout(39.5, 2.2, '#F0788F'),
);

export const pig = drawing(
  '#CDEEF0',
  pair(shape('M15 27Q11 20 13 14q9 0 14 7Z', '#EC7F98', 2)),
  oval([32, 35.5, 20, 17.5], '#F9ADBC'),
  oval([32, 40, 8.4, 6], '#EC7F98'),
  pair(oval([29, 40, 1.4, 2.1], '#8F3750')),
  eyes(22.5, 31.5),
);

export const koala = drawing(
  '#E4F0BE',
  pair(dot(14.5, 25, 10, '#929CAB'), dot(14.5, 25.5, 5.8, '#F3DDE2')),
  oval([32, 36, 18, 16.5], '#A9B2BF'),
  oval([32, 37.5, 4.6, 6.4], '#3D3A45'),
  eyes(22.5, 33.5, 2.3),
  smile(46.5, 3),
);

export const lion = drawing(
  '#FFF0C2',
  ruff(33, 17.5, 11, 7.2, '#C2601F'),
  pair(dot(20.5, 21.5, 4.4, '#F7BE4F')),
  dot(32, 34, 15.5, '#F7BE4F'),
  pair(oval([28.6, 41.5, 5, 4.4], CREAM)),
  eyes(25.5, 31.5, 2.3),
  snout(38, 2.9, '#6B3414'),
);

export const dog = drawing(
  '#CBE9D2',
  oval([32, 34, 17, 18.5], '#E3AC6B'),
  shape('M30 16h4l2 17q8 5 7 12-3 7.5-11 7.5T21 45q-1-7 7-12Z', CREAM),
  pair(oval([14.5, 30, 6, 13], '#7A4A2B', 16)),
  oval([32, 47.5, 2.7, 3.8], '#EE7087'),
  eyes(24.5, 31),
  snout(40, 3.5),
);

export const elephant = drawing(
  '#FFDCD2',
  pair(oval([15.5, 30, 11, 13.5], '#7F9BC4', -8), oval([15.5, 30.5, 6.6, 9], '#F2BFC8', -8)),
  oval([32, 30, 14.5, 15], '#9BB4D8'),
  pair(line('M25.5 41.5q-1 4-3.5 5', WHITE, 2.8)),
  line('M32 38v10q0 7 7 5.5', '#9BB4D8', 7.5),
  line('M30 41h4M30 45h4', '#6C88B3', 1.2),
  eyes(25.5, 30, 2.3),
);

export const monkey = drawing(
  '#FCE596',
  pair(dot(12.5, 34, 6.4, '#7A4B32'), dot(12.5, 34, 3.5, '#F4C9A0')),
  dot(32, 33.5, 18.5, '#7A4B32'),
  line('M31 16q0-4 4-5', '#7A4B32', 3),
  pair(dot(26, 30.5, 7.6, '#F4C9A0')),
  oval([32, 41, 12.5, 8.8], '#F4C9A0'),
  eyes(26, 31),
  pair(dot(30.3, 37.5, 0.9, INK)),
  smile(41.5, 5.5),
);

export const tiger = drawing(
  '#C4E8DD',
  pair(dot(17.5, 20, 6.2, '#F5912B'), dot(17.5, 20, 3.2, CREAM)),
  oval([32, 35, 20.5, 18], '#F5912B'),
  pair(
    shape('M12 31l7 2.5-7.4 2ZM12.2 39l7 .2-5.6 3.6Z', INK, 0.6),
    oval([28, 43.5, 6.4, 5.6], WHITE),
  ),
  line('M32 18v8M27 21h10M28.5 25h7', INK, 1.9),
  eyes(24, 32.5),
  snout(40, 2.9, '#C24A4A'),
);

export const sheep = drawing(
  '#F7C6CF',
  ruff(33, 16, 10, 7.4, WHITE),
  pair(oval([16, 33, 7, 3.4], '#C9A085', -22)),
  oval([32, 36.5, 12.5, 14], '#E2BFA3'),
  dot(32, 22, 6.4, WHITE),
  pair(dot(24, 23, 5.4, WHITE)),
  eyes(26.5, 35, 2.2),
  snout(41.5, 2.1),
);

export const deer = drawing(
  '#D6EBD0',
  pair(
    line('M26 23q-5-6-4-14M23 18q-5 0-7-4M22.5 15q3-1 4-5', '#6E4630', 2.4),
    oval([14.5, 28, 7.6, 4.2], '#C9834A', 22),
    oval([14.5, 28, 4.4, 2], '#FBD9C4', 22),
  ),
  shape('M32 21c-10 0-15 6-15 14 0 9 8 20 15 20s15-11 15-20c0-8-5-14-15-14Z', '#C9834A'),
  oval([32, 48.5, 7.4, 6.5], CREAM),
  pair(dot(28.5, 28, 1.2, CREAM)),
  dot(32, 25, 1.2, CREAM),
  eyes(24.5, 36.5),
  oval([32, 47, 3.2, 2.4], INK),
);

export const raccoon = drawing(
  '#FFD6B0',
  pair(shape('M15 27q-3-9 1-14 7 1 11 8Z', '#5A5D6B', 2), shape('M18 23q-1-4 0-6 3 1 5 4Z', WHITE)),
  shape('M32 18C20 18 13 26 9 39c6 9 15 13 23 13s17-4 23-13C51 26 44 18 32 18Z', '#989CA9'),
  pair(
    oval([22.5, 33, 10, 7], WHITE, -22),
    oval([22, 36, 9.6, 5.8], '#383743', -22),
    dot(24, 35, 3.3, WHITE),
  ),
  oval([32, 45, 7.6, 6.4], WHITE),
  eyes(24, 35, 2.2),
  snout(42.5, 2.7),
);

export const cow = drawing(
  '#BCDDF7',
  pair(line('M23 20q-5-2-4-8', '#E3B04F', 3.8), oval([13, 27, 6.8, 3.9], '#45393A', -14)),
  oval([32, 33, 16, 16.5], WHITE),
  shape('M35 16.8c8 1.5 13 8.5 13 16.2-4 3-12 2-13.5-4q-1.5-7 .5-12.2Z', '#B07A52'),
  oval([32, 45, 14.5, 9], '#F8B4BE'),
  pair(oval([26.5, 43, 1.5, 2], '#A2485C')),
  eyes(25, 30.5),
  smile(48, 3.5),
);

export const mouse = drawing(
  '#E3DCFA',
  pair(dot(16.5, 22, 10.5, '#B39C94'), dot(16.5, 22, 6.8, '#F9C3CC')),
  shape('M32 23c-10 0-16 6-16 14s9 16 16 16 16-8 16-16-6-14-16-14Z', '#C7B3AB'),
  pair(line('M24 45 12 43M24.5 47.5 14 50.5', INK, 1)),
  eyes(25.5, 37.5),
  dot(32, 46.5, 2.9, '#E56F88'),
);
