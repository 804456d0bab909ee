import type { NearbyKind } from '@meetup-eta/client/places';
import { words } from '@meetup-eta/wording';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Radio } from '../../ui/radio';
import { Text } from '../../ui/text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { KIND_ICONS } from './place-row';

interface KindChipsProps {
  kinds: NearbyKind[];
  /** Null is all of them. */
  value: NearbyKind | null;
  onChange: (kind: NearbyKind | null) => void;
}

export function KindChips({ kinds, value, onChange }: KindChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
      <View role="radiogroup" aria-label={words.picker.nearby.category} style={styles.chips}>
        {[null, ...kinds].map((kind) => {
          const checked = kind === value;
          const label = words.picker.nearby.kinds[kind ?? 'all'];
          const ink = checked ? 'accent' : 'text';
          return (
            <Radio
              key={label}
              label={label}
              checked={checked}
              onPress={() => onChange(kind)}
              style={styles.target}
            >
              <View style={[styles.chip, checked && styles.checked]}>
                {kind && <Icon glyph={KIND_ICONS[kind]} size={16} color={ink} />}
                <Text variant="label" color={ink}>
                  {label}
                </Text>
              </View>
            </Radio>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  // It runs under the gutters, so that a chip cut by the edge shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -space.xl, marginVertical: -space.sm },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: space.xl, paddingVertical: space.xs },
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.round },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
