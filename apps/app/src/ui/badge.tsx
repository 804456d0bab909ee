import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { TONES, type Tone } from './tone';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  /** On a tinted card, where a second tint would look muddy. */
  onTint?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, onTint }: BadgeProps): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[onTint ? 'card' : ground] }]}>
      {icon && <Icon glyph={icon} size={13} color={ink} />}
      <Text variant="badge" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
