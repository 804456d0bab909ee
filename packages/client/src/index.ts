export { type Fix, fixFrom } from '@meetup-eta/travel';
export type * from './ports';
