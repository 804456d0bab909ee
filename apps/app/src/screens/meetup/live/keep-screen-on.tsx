import { words } from '@meetup-eta/wording';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canKeepAwake, keepAwake, sharesWhileLocked } from '../../../platform/keep-awake';
import { Footnote } from '../../../ui/footnote';
import { SwitchMark } from '../../../ui/switch-mark';
import { Text } from '../../../ui/text';
import { radius, size, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

/** Drawn for as long as a browser's fixes matter. The screen is let go when they no longer do. */
export function KeepScreenOn(): ReactElement | null {
  const [isOn, setOn] = useState(false);
  useEffect(() => (isOn ? keepAwake() : undefined), [isOn]);
  const { keepAwake: title, stopsWhenLocked } = words.trip;
  if (sharesWhileLocked) return null;
  if (!canKeepAwake) return <Footnote icon={Sun} text={stopsWhenLocked} />;
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => setOn(!isOn)} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="muted">
          {stopsWhenLocked}
        </Text>
      </View>
      <SwitchMark on={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
