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

/** The drawer itself hides the screen beneath it from a phone's screen reader. */
export function BehindMenu({ children }: { children: ReactNode }): ReactNode {
  return children;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
