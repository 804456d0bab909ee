import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Import each by itself: `import Check from 'lucide-react-native/icons/check'`. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text beside an icon, or its button's label, says what it means. */
export function Icon({ glyph: Drawing, size = 20, color = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[color]} strokeWidth={2} />
    </View>
  );
}
