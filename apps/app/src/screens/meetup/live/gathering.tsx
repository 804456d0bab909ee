import type { PersonModel } from '@meetup-eta/client/meetup-models';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { radius, size, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useOpenPanel } from '../sheets/panel';
import { ArrivingAvatar } from './arriving-avatar';
import { NameLine, StatusLine } from './person-labels';

/** The few who have arrived, together above "now". */
export function Gathering({ people }: { people: PersonModel[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.gathering}>
      {people.map((person) => (
        <Guest key={person.id} {...person} />
      ))}
      <View style={styles.status}>
        <StatusLine status="arrived" />
      </View>
    </View>
  );
}

const Guest = memo(function Guest(person: PersonModel): ReactElement {
  const styles = useStyles();
  const open = useOpenPanel();
  return (
    <Touchable
      aria-label={person.spoken}
      onPress={() => open({ kind: 'person', id: person.id })}
      style={styles.guest}
    >
      <ArrivingAvatar avatarId={person.avatarId} size={34} />
      <View style={styles.texts}>
        <NameLine {...person} />
        {person.notes ? (
          <Text variant="small" color="muted">
            {person.notes}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  gathering: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.arrivedTint,
  },
  guest: {
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.control,
  },
  texts: { flexShrink: 1 },
  status: { marginLeft: 'auto', paddingVertical: space.xs },
}));
