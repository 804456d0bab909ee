import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { type ColorName, radius, size, space, useColors } from './theme';
import { Touchable } from './touchable';

const KINDS = {
  primary: { ink: 'inverse', ground: 'accent' },
  secondary: { ink: 'text', ground: 'card', border: 'hairline' },
  tinted: { ink: 'accent', ground: 'accentTint' },
  plain: { ink: 'accent' },
  danger: { ink: 'danger', ground: 'dangerTint', border: 'danger' },
} satisfies Record<string, Look>;

interface Look {
  ink: ColorName;
  ground?: ColorName;
  border?: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** For buttons inside a card or a banner. */
  compact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone would not say enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'primary', icon, compact, busy, disabled, spokenLabel } = props;
  const colors = useColors();
  const { ink, ground, border }: Look = KINDS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: colors[ground] },
        border && { borderWidth: 1, borderColor: colors[border] },
        props.style,
      ]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon glyph={icon} size={18} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels no longer fit. Give each `style={grow}`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.control },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

export const grow = styles.grow;
