import type { OnlineSearch } from '@meetup-eta/client/places';
import { words } from '@meetup-eta/wording';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useEffect } from 'react';
import { announce } from '../../platform/announce';
import { Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import type { PickingProps } from './picking';
import { PlaceList } from './place-row';
import { useFinder } from './use-finder';

const wording = words.picker.online;

export function OnlineOffer({ online: { host, status } }: { online: OnlineSearch }): ReactElement {
  const [finder] = useFinder();
  const subtitle = status === 'failed' ? wording.failed(host) : wording.explained(host);

  useEffect(() => {
    if (status === 'failed') announce(wording.failed(host));
  }, [status, host]);

  return (
    <ListRow
      strong
      chevron
      color="accent"
      icon={Globe}
      leading={status === 'searching' ? <Spinner color="accent" /> : undefined}
      title={wording.search}
      subtitle={subtitle}
      onPress={() => finder.searchOnline()}
    />
  );
}

export function OnlineResults(props: PickingProps & { online: OnlineSearch }): ReactElement {
  const { host, results } = props.online;

  useEffect(() => announce(words.picker.found(results.length)), [results.length]);

  return (
    <Section title={wording.from(host)}>
      {results.length > 0 ? (
        <PlaceList places={results} onPick={props.onPick} />
      ) : (
        <Text color="muted">{wording.nothing}</Text>
      )}
    </Section>
  );
}
