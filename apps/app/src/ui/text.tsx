import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, type TextVariant, typography, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Keeps digits from shifting as they change. `display` always does. */
  tabular?: boolean;
  /** Marks a heading for screen readers. A screen has one of level 1. */
  heading?: 1 | 2 | 3;
  ref?: Ref<NativeText>;
}

const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  code: 1.1,
  hero: 1.4,
  title: 1.6,
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular = variant === 'display',
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        styles.breakable,
        centered ? styles.centered : styles.leading,
        tabular && styles.tabular,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // In a row, a browser would otherwise make room for the longest word, such as a link.
  breakable: { minWidth: 0 },
  // A right-to-left name stays beside its avatar.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
