import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface MenuFocusProps {
  isOpen: boolean;
  children: ReactNode;
}

/** A closed drawer is only moved off screen, where a screen reader would still find it. */
export function MenuFocus({ isOpen, children }: MenuFocusProps): ReactElement {
  return (
    <View aria-hidden={!isOpen} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
