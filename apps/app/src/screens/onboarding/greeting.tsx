import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

interface GreetingProps {
  picture: ReactNode;
  title: string;
  message: string;
}

/** A picture over a headline and one line more, centred. */
export function Greeting({ picture, title, message }: GreetingProps): ReactElement {
  return (
    <View style={styles.greeting}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="hero" heading={1} centered style={styles.text}>
        {title}
      </Text>
      <Text color="muted" centered style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: space.sm },
  picture: { marginBottom: space.md },
  text: { width: '100%', maxWidth: 320 },
});
