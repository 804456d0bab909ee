import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';

/** A quiet centred line, mostly about privacy. */
export function Footnote({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon glyph={icon} size={14} color="muted" />
      </View>
      <Text variant="small" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
