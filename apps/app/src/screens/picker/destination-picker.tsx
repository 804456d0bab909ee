import { openingView } from '@meetup-eta/client/planning';
import { words } from '@meetup-eta/wording';
import Download from 'lucide-react-native/icons/download';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useModel } from '../../client-context';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { PinStep } from '../map/pin-step';
import { AreasSheet } from './areas-sheet';
import { NearbyTab } from './nearby-tab';
import type { PickingProps } from './picking';
import { SavedLists, SavedTab } from './saved-tab';
import { SearchResults } from './search-results';
import { useFinder } from './use-finder';

const TABS = [
  { value: 'saved', label: words.picker.saved },
  { value: 'nearby', label: words.picker.nearby.tab },
] as const;

export function DestinationPicker({ onPick }: PickingProps): ReactElement {
  const [finder, { bundled, search, areas, credits }] = useFinder();
  const mapView = useModel(openingView);
  const [tab, setTab] = useState<'saved' | 'nearby'>('saved');
  const [opened, setOpened] = useState<'map' | 'areas' | null>(null);
  const field = useRef<TextInput>(null);
  const close = (): void => setOpened(null);
  const isTyping = search.query.trim() !== '';

  useLayoutEffect(() => void finder.open(), [finder]);

  if (opened === 'map' && mapView) return <PinStep view={mapView} onPick={onPick} onBack={close} />;

  const clear = (): void => {
    finder.setQuery('');
    field.current?.focus();
  };
  const offersMore = !search.isPasted && (mapView !== null || areas.offersChoice);
  const showsPlaces = isTyping ? !search.isPasted : tab === 'nearby';

  return (
    <Screen title={words.picker.title}>
      <TextField
        ref={field}
        hideLabel
        icon={Search}
        label={words.picker.search}
        placeholder={words.picker.searchExample}
        value={search.query}
        onChangeText={(text) => finder.setQuery(text)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          search.query !== '' && (
            <IconButton icon={X} label={words.picker.clear} color="muted" onPress={clear} />
          )
        }
      />
      {bundled === 'unavailable' && (
        <Banner
          tone="warning"
          icon={SearchX}
          title={words.picker.unavailable}
          message={words.picker.unavailableExplained}
        />
      )}
      {isTyping ? (
        <SearchResults onPick={onPick} />
      ) : (
        <>
          <Segmented label={words.picker.browse} options={TABS} value={tab} onChange={setTab} />
          {tab === 'saved' ? <SavedTab onPick={onPick} /> : <NearbyTab onPick={onPick} />}
        </>
      )}
      {isTyping && bundled === 'unavailable' && !search.isPasted && <SavedLists onPick={onPick} />}
      {offersMore && (
        <ListCard>
          {mapView && (
            <ListRow
              chevron
              icon={MapPinned}
              title={words.picker.dropPin}
              subtitle={words.picker.dropPinExplained}
              spokenLabel={words.picker.dropPin}
              onPress={() => setOpened('map')}
            />
          )}
          {areas.offersChoice && (
            <ListRow
              chevron
              icon={Download}
              title={words.picker.areas.choose}
              subtitle={words.picker.areas.chooseExplained}
              spokenLabel={words.picker.areas.choose}
              onPress={() => setOpened('areas')}
            />
          )}
        </ListCard>
      )}
      {showsPlaces && credits.length > 0 && (
        <Text variant="small" color="muted" centered>
          {words.picker.creditLine(credits.map((credit) => words.picker.credits[credit]))}
        </Text>
      )}
      {opened === 'areas' && <AreasSheet onClose={close} />}
    </Screen>
  );
}
