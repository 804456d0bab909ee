import {
  CREAM,
  cheeks,
  dot,
  drawing,
  eyes,
  INK,
  line,
  oval,
  pair,
  shape,
  smile,
  WHITE,
} from './pen';

export const frog = drawing(
  '#DDF3C4',
  pair(dot(20.5, 22, 8.5, '#58A843')),
  oval([32, 37, 23, 15.5], '#58A843'),
  pair(dot(20.5, 22, 5.4, WHITE)),
  eyes(21, 22, 3),
  cheeks(16, 37, '#F2A793'),
  line('M22 38q10 9 20 0', INK, 1.8),
  pair(dot(29.5, 32, 0.9, '#2C6420')),
);

export const owl = drawing(
  '#C6CDF5',
  shape('M13 14q8 5 19 4 11 1 19-4 1 7-1 11 6 14 1 41H13q-5-27 1-41-2-4-1-11Z', '#7B5646', 1),
  oval([32, 60, 13, 14], '#DDB88F'),
  pair(
    dot(23.5, 31.5, 9, CREAM),
    dot(24, 31.5, 5.6, '#F7BE3C'),
    line('M26 53q2 2.5 4 0', '#7B5646'),
  ),
  eyes(24, 31.5, 3.5),
  shape('M29.5 37.5h5L32 43Z', '#F08A2B', 2),
);

export const penguin = drawing(
  '#BFE6FA',
  shape('M11 66V34a21 21 0 0 1 42 0v32Z', '#2C3550'),
  pair(oval([25, 33, 9, 11], WHITE)),
  oval([32, 54, 16.5, 20], WHITE),
  eyes(25, 33),
  cheeks(21, 39.5, '#F9BCC7'),
  shape('M28 38.5h8L32 43Z', '#F79A2E', 2.4),
);

export const chick = drawing(
  '#A8DEE0',
  line('M32 19q-1-5-5-7M32 19q0-6 2-9M32 19q3-4 7-4', '#FFD23F', 3),
  dot(32, 36, 19, '#FFD23F'),
  eyes(23.5, 33),
  cheeks(19, 39.5, '#FBA465'),
  shape('M27.5 39 32 36l4.5 3L32 43Z', '#EE7622', 1.6),
);

export const octopus = drawing(
  '#FBD9EC',
  pair(line('M21 37q-2 11-10 7', '#9257CE', 6), line('M28 40q0 14-8 13', '#9257CE', 6)),
  oval([32, 27.5, 17, 16.5], '#9257CE'),
  dot(39, 17, 2.2, '#BC92E8'),
  dot(43.5, 21.5, 1.3, '#BC92E8'),
  pair(dot(25, 29.5, 4.3, WHITE)),
  eyes(25.4, 29.7),
  line('M29 36.5q3 3 6 0', WHITE),
);

export const whale = drawing(
  '#AEE3F2',
  line('M25 21v-4q-1-5-6-4M25 17q1-5 6-4', WHITE, 2.4),
  shape(
    'M8 39c0-10 8-15 17-15 13 0 15 12 21 11 3-1 3-4 3-6q-6-2-6-8 5 0 8 4 2-4 7-4 1 6-4 8c1 14-9 23-26 23C15 52 8 47 8 39Z',
    '#3578CF',
  ),
  shape('M8.6 43q17 5 34.4 6.2-6 3.1-15 3.1-15.5 0-19.4-9.3Z', WHITE),
  oval([34, 47, 5.5, 2.8], '#245CA8', 40),
  dot(23, 36, 2.5, INK),
  dot(23.8, 35.1, 0.85, WHITE),
  line('M11 39.5q4 3 8 1.5'),
);

export const crab = drawing(
  '#FCEBC8',
  pair(
    line('M18 37q-5-3-5-9M17 43l-7 2M19 47l-5 5M26 32v-7', '#D9432F', 2.8),
    shape('M13 15a7 7 0 1 0 6 5l-5 3Z', '#EC5540', 1),
  ),
  oval([32, 40.5, 17, 11.5], '#EC5540'),
  pair(dot(26, 24.5, 4.4, WHITE)),
  eyes(26.3, 24.7, 2.4),
  cheeks(22, 40, '#F9A08F'),
  smile(39.5, 5),
);
