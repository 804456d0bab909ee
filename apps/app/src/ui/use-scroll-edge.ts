import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { themedStyles } from './theme';

type ScrollEdge = Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> & { style: ViewStyle };

/** Props for a scrolling area above a footer: a hairline parts the two where content runs under. */
export function useScrollEdge(): ScrollEdge {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const [content, setContent] = useState(0);
  return {
    style: content > room + 1 ? styles.drawn : styles.clear,
    onLayout: ({ nativeEvent: { layout } }) => setRoom(layout.height),
    onContentSizeChange: (_, height) => setContent(height),
  };
}

const useStyles = themedStyles((colors) => ({
  clear: { borderBottomWidth: 1, borderColor: 'transparent' },
  drawn: { borderBottomWidth: 1, borderColor: colors.hairline },
}));
