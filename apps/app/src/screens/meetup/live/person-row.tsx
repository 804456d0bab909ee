import { type PersonModel, splitClock } from '@meetup-eta/client/meetup-models';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../ui/avatar';
import { Text } from '../../../ui/text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useOpenPanel } from '../sheets/panel';
import { NameLine, StatusLine } from './person-labels';
import { AVATAR, useTimeColumn } from './time-column';

export const PersonRow = memo(function PersonRow(person: PersonModel): ReactElement {
  const styles = useStyles();
  const open = useOpenPanel();
  const { width } = useTimeColumn();
  const { id, time, timeLeft, isStale } = person;
  const ink = isStale || !person.hasTime ? 'muted' : 'text';
  const { before, digits, after } = splitClock(time);
  const period = `${before}${after}`.trim();
  return (
    <Touchable
      aria-label={person.spoken}
      onPress={() => open({ kind: 'person', id })}
      style={styles.row}
    >
      {width > 0 && (
        <View style={{ width }}>
          <Text variant="strong" tabular color={ink}>
            {digits}
          </Text>
          {period ? (
            <Text variant="badge" color="muted">
              {period}
            </Text>
          ) : null}
        </View>
      )}
      <View style={[styles.ring, isStale && styles.stale]}>
        <Avatar avatarId={person.avatarId} size={AVATAR} />
      </View>
      <View style={styles.texts}>
        <NameLine {...person} />
        <StatusLine {...person} />
        {width === 0 && time ? (
          <Text variant="strong" tabular color={ink}>
            {time}
          </Text>
        ) : null}
      </View>
      {width > 0 && timeLeft ? (
        <Text variant="caption" color="muted" tabular style={styles.timeLeft}>
          {timeLeft}
        </Text>
      ) : null}
    </Touchable>
  );
});

const RING = 4;

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  ring: {
    margin: -RING,
    padding: RING / 2,
    borderWidth: RING / 2,
    borderRadius: AVATAR / 2 + RING,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  stale: { borderStyle: 'dashed', borderColor: colors.outline },
  texts: { flex: 1, marginLeft: space.md },
  timeLeft: { marginLeft: space.sm },
}));
