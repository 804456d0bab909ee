import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { palettes, useColors } from './theme';

/** The system's switch, for show: its row takes the press. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor={palettes.light.card}
        trackColor={{ true: colors.arrived, false: colors.outline }}
      />
    </View>
  );
}
