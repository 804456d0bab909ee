export { type Fix, fixFrom, type Position } from './position';
export * from './route-provider';
