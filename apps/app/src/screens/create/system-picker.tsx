import { DAY } from '@meetup-eta/core';
import { format } from '@meetup-eta/wording';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useModel } from '../../client-context';
import { Button } from '../../ui/button';
import { size, useColors, useScheme } from '../../ui/theme';
import type { SystemPickerProps } from './system-picker-props';

/** Android's dialog reads its limits in the phone's zone, a day off at worst. The form checks them. */
const SLACK = Platform.OS === 'android' ? DAY : 0;

/** iOS draws a control that opens its own popover. Android has only a dialog, so it gets a button. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  const { mode, label, value, min, max, onChange } = props;
  const formats = useModel((client) => client.formats());
  const colors = useColors();
  const scheme = useScheme();
  const picker = {
    mode,
    value: new Date(value),
    minimumDate: min === undefined ? undefined : new Date(min - SLACK),
    maximumDate: max === undefined ? undefined : new Date(max + SLACK),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) => onChange(picked.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        themeVariant={scheme}
        style={styles.control}
      />
    );
  }
  const shown = format(mode === 'date' ? 'shortDay' : 'time', value, {
    ...formats,
    timeZone: 'UTC',
  });
  return (
    <Button
      kind="secondary"
      label={shown}
      spokenLabel={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}

const styles = StyleSheet.create({ control: { alignSelf: 'flex-start', minHeight: size.target } });
