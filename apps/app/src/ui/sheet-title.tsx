import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text as NativeText, Platform } from 'react-native';
import { Text } from './text';

const onWeb = Platform.OS === 'web';

/** Takes the focus when the sheet moves on, since the button that had it is gone by then. */
export function SheetTitle({ title }: { title: string }): ReactElement {
  const heading = useRef<NativeText>(null);
  const known = useRef(title);
  useEffect(() => {
    if (known.current === title || !heading.current) return;
    known.current = title;
    if (onWeb) heading.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, [title]);
  return (
    <Text
      ref={heading}
      variant="heading"
      heading={2}
      {...(onWeb && { tabIndex: -1 })}
      style={{ flex: 1, outlineWidth: 0 }}
    >
      {title}
    </Text>
  );
}
