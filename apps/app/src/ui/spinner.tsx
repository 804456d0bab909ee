import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Decoration only: what holds it says that it is busy. */
export function Spinner({ color = 'muted' }: { color?: ColorName }): ReactElement {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}
