export { estimateTravel, type Travel } from './estimate';
export { type Fix, fixFrom, type Position } from './position';
export * from './route-provider';
export * from './trip';
