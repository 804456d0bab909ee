import { chick, crab, frog, octopus, owl, penguin, whale } from './birds-and-swimmers';
import * as furry from './furry';
import type { Drawing } from './pen';

/** By `avatarId`, in the order of their spoken names. An id is stored, so the order is for good. */
export const DRAWINGS: Drawing[] = [
  furry.fox,
  furry.bear,
  furry.rabbit,
  frog,
  furry.panda,
  furry.cat,
  owl,
  furry.pig,
  furry.koala,
  furry.lion,
  penguin,
  furry.dog,
  furry.elephant,
  chick,
  octopus,
  furry.monkey,
  whale,
  furry.tiger,
  furry.sheep,
  crab,
  furry.deer,
  furry.raccoon,
  furry.cow,
  furry.mouse,
];
