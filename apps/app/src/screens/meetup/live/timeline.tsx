import {
  type LiveModel,
  OPEN_AT_FIRST,
  type PersonModel,
  type TimelineChoices,
  type TimelineItem,
  timelineOf,
} from '@meetup-eta/client/meetup-models';
import type { ProfileId } from '@meetup-eta/core';
import { words } from '@meetup-eta/wording';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { column } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { space, themedStyles } from '../../../ui/theme';
import { HasOpenedContext } from './arriving-avatar';
import { Gathering } from './gathering';
import { PersonRow } from './person-row';
import { NowLine, Stop } from './rail';
import { SectionHeader } from './section-header';
import { useSteady } from './use-steady';

interface TimelineProps {
  live: LiveModel;
  above: ReactNode;
  below: ReactNode;
}

export function Timeline({ live, above, below }: TimelineProps): ReactElement {
  const styles = useStyles();
  const [heights, setHeights] = useState({ list: 0, content: 0 });
  const [choices, setChoices] = useState<TimelineChoices>({ query: '', open: OPEN_AT_FIRST });
  const steady = useSteady({ items: timelineOf(live.people, live.now, choices), live }, choices);
  const { items } = steady.value;
  const hasOpened = useRef(false);
  useEffect(() => {
    hasOpened.current = true;
  }, []);

  // Someone who leaves while the order is held keeps their place until it is let go.
  const rowsOf = (ids: ProfileId[]): PersonModel[] =>
    ids.flatMap((id) => live.row(id) ?? steady.value.live.row(id) ?? []);

  function draw({ item }: { item: TimelineItem }): ReactElement {
    switch (item.kind) {
      case 'gathering':
        return <Gathering people={rowsOf(item.ids)} />;
      case 'now':
        return <NowLine label={live.nowLabel} hasRail={item.hasRail} />;
      case 'person': {
        const [person] = rowsOf([item.id]);
        return (
          <Stop gap={item.gap} rail={item.rail}>
            {person && <PersonRow {...person} />}
          </Stop>
        );
      }
      case 'section': {
        const { section, count, isOpen } = item;
        const toggle = (): void =>
          setChoices({ ...choices, open: { ...choices.open, [section]: !isOpen } });
        return (
          <SectionHeader
            {...{ section, count, isOpen }}
            latest={rowsOf(item.latest)}
            onPress={toggle}
          />
        );
      }
    }
  }

  return (
    <HasOpenedContext value={hasOpened}>
      <View
        style={[styles.list, heights.content > heights.list + 1 && styles.overflowing]}
        onLayout={({ nativeEvent: { layout } }) =>
          setHeights((was) => ({ ...was, list: layout.height }))
        }
        onTouchStart={steady.onTouchStart}
        onTouchEnd={steady.onTouchEnd}
        onTouchCancel={steady.onTouchEnd}
      >
        <FlatList
          data={items}
          renderItem={draw}
          onScroll={steady.onScroll}
          onContentSizeChange={(_, content) => setHeights((was) => ({ ...was, content }))}
          initialNumToRender={14}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
          ListHeaderComponent={
            <View style={styles.above}>
              {above}
              {live.isLarge && (
                <Find
                  query={choices.query}
                  onChange={(query) => setChoices({ ...choices, query })}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <Text color="muted" centered style={styles.nobody}>
              {words.timeline.nobodyFound}
            </Text>
          }
          ListFooterComponent={<View style={styles.below}>{below}</View>}
          ListFooterComponentStyle={styles.content}
        />
      </View>
    </HasOpenedContext>
  );
}

function Find({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const { find, clearFind } = words.timeline;
  return (
    <TextField
      hideLabel
      label={find}
      placeholder={find}
      icon={Search}
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onChangeText={onChange}
      trailing={
        query ? (
          <IconButton icon={X} color="muted" label={clearFind} onPress={() => onChange('')} />
        ) : null
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  overflowing: { borderColor: colors.hairline },
  content: { flexGrow: 1 },
  above: { gap: space.md, paddingTop: 2, paddingBottom: space.md },
  below: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, paddingVertical: space.sm },
  nobody: { paddingVertical: space.xl },
}));
