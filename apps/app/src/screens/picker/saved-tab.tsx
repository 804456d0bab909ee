import { words } from '@meetup-eta/wording';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useClient } from '../../client-context';
import { ListCard, Section } from '../../ui/card';
import { EmptyState } from '../../ui/states';
import type { PickingProps } from './picking';
import { PlaceRow } from './place-row';

export function SavedTab({ onPick }: PickingProps): ReactElement {
  const { nothingSaved, nothingSavedExplained } = words.picker;
  return (
    <SavedLists
      onPick={onPick}
      whenEmpty={<EmptyState icon={MapPin} title={nothingSaved} message={nothingSavedExplained} />}
    />
  );
}

/** A recent place that is also a favorite shows once. */
export function SavedLists({
  onPick,
  whenEmpty,
}: PickingProps & { whenEmpty?: ReactNode }): ReactNode {
  const { savedPlaces } = useClient();
  // Rows stay where they were at first, so a star that was tapped by mistake can be tapped again.
  const [lists] = useState(() =>
    [
      { title: words.picker.favorites, places: savedPlaces.list('favorite') },
      {
        title: words.picker.recents,
        places: savedPlaces.list('recent').filter((place) => !savedPlaces.isFavorite(place)),
      },
    ].filter(({ places }) => places.length > 0),
  );
  if (lists.length === 0) return whenEmpty;
  return lists.map(({ title, places }) => (
    <Section key={title} title={title}>
      <ListCard>
        {places.map(({ id, name, address, lat, lon }) => (
          <PlaceRow key={id} place={{ name, address, lat, lon }} onPick={onPick} />
        ))}
      </ListCard>
    </Section>
  ));
}
