export type { PasteProblem } from './paste/pasted';
export * from './place';
export * from './place-kind';
