import { type FinderState, type PlaceFinder, placeFinderOf } from '@meetup-eta/client/places';
import { useSyncExternalStore } from 'react';
import { useClient } from '../../client-context';

/** The client's place finder, and its state as of this render. */
export function useFinder(): [PlaceFinder, FinderState] {
  const finder = placeFinderOf(useClient());
  return [finder, useSyncExternalStore(finder.subscribe, () => finder.state)];
}
