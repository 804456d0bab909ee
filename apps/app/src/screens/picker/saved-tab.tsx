import { words } from '@meetup-eta/wording';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useModel } from '../../client-context';
import { ListCard, Section } from '../../ui/card';
import { EmptyState } from '../../ui/states';
import type { PickingProps } from './picking';
import { PlaceRow } from './place-row';

export function SavedTab({ onPick }: PickingProps): ReactElement {
  const isEmpty = useModel(
    ({ savedPlaces }) => !savedPlaces.list('favorite')[0] && !savedPlaces.list('recent')[0],
  );
  return isEmpty ? (
    <EmptyState
      icon={MapPin}
      title={words.picker.nothingSaved}
      message={words.picker.nothingSavedExplained}
    />
  ) : (
    <SavedLists onPick={onPick} />
  );
}

/** A recent place that is also a favorite shows once. */
export function SavedLists({ onPick }: PickingProps): ReactElement {
  const lists = useModel(({ savedPlaces }) => [
    { title: words.picker.favorites, places: savedPlaces.list('favorite') },
    {
      title: words.picker.recents,
      places: savedPlaces.list('recent').filter((place) => !savedPlaces.isFavorite(place)),
    },
  ]);
  return (
    <>
      {lists
        .filter(({ places }) => places.length > 0)
        .map(({ title, places }) => (
          <Section key={title} title={title}>
            <ListCard>
              {places.map(({ id, name, address, lat, lon }) => (
                <PlaceRow key={id} place={{ name, address, lat, lon }} onPick={onPick} />
              ))}
            </ListCard>
          </Section>
        ))}
    </>
  );
}
