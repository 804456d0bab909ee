export type { NearbyKind, PasteProblem, PlaceKind } from '@meetup-eta/travel/places';
export type * from './finder-state';
