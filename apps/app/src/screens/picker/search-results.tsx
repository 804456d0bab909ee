import { words } from '@meetup-eta/wording';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useEffect } from 'react';
import { announce } from '../../platform/announce';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { LoadingState } from '../../ui/states';
import { OnlineOffer, OnlineResults } from './online-search';
import { PastedSpot, PasteTrouble } from './pasted';
import type { PickingProps } from './picking';
import { PlaceRow } from './place-row';
import { useFinder } from './use-finder';

export function SearchResults({ onPick }: PickingProps): ReactElement {
  const [, { search }] = useFinder();
  const { status, results, isPasted, problem, noVenueMatches, online } = search;
  const [first] = results;

  useEffect(() => {
    if (status === 'done' && !problem) announce(words.picker.found(results.length));
  }, [status, problem, results.length]);

  if (problem) return <PasteTrouble problem={problem} shortLink={search.shortLink} />;
  // A short plus code gives several where its town has namesakes, and those are listed.
  if (isPasted && first && results.length === 1) {
    return <PastedSpot key={`${first.lat},${first.lon}`} spot={first} onPick={onPick} />;
  }
  if (status !== 'done' && !first && !noVenueMatches) {
    return <LoadingState label={words.picker.searching} />;
  }

  const offersOnline = online !== null && online.status !== 'done';
  return (
    <>
      {first && (
        <ListCard>
          {results.map((place) => (
            <PlaceRow key={place.key} place={place} onPick={onPick} />
          ))}
        </ListCard>
      )}
      {online?.status === 'done' && <OnlineResults online={online} onPick={onPick} />}
      {(offersOnline || noVenueMatches) && (
        <Section title={first || online?.results[0] ? words.picker.notThere : words.picker.noMatch}>
          <ListCard>
            {offersOnline && <OnlineOffer online={online} />}
            {noVenueMatches && (
              <ListRow
                icon={ClipboardPaste}
                title={words.picker.paste}
                subtitle={words.picker.pasteExplained}
              />
            )}
          </ListCard>
        </Section>
      )}
    </>
  );
}
