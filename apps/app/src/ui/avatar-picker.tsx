import { words } from '@meetup-eta/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from './avatar';
import { Radio } from './radio';
import { radius, themedStyles } from './theme';

interface AvatarPickerProps {
  value: number;
  onChange: (avatarId: number) => void;
}

export function AvatarPicker({ value, onChange }: AvatarPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={words.common.avatar} style={styles.grid}>
      {words.common.avatars.map((name, avatarId) => (
        <View key={name} style={styles.cell}>
          <Radio
            label={name}
            checked={avatarId === value}
            onPress={() => onChange(avatarId)}
            style={[styles.ring, avatarId === value && styles.chosen]}
          >
            <Avatar avatarId={avatarId} size={46} />
          </Radio>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5, rowGap: 2 },
  // Six to a row, or four where six would be too small for a thumb.
  cell: { flexGrow: 1, flexBasis: '16%', minWidth: 56, alignItems: 'center' },
  ring: { padding: 2, borderWidth: 3, borderRadius: radius.round, borderColor: 'transparent' },
  chosen: { borderColor: colors.accent },
}));
