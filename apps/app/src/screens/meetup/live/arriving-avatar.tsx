import {
  createContext,
  type ReactElement,
  type RefObject,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Animated, Platform } from 'react-native';
import { Avatar } from '../../../ui/avatar';
import { useReducedMotion } from '../../../ui/use-reduced-motion';

/** True once the list has been drawn. Whoever had arrived by then is not news. */
export const HasOpenedContext = createContext<RefObject<boolean>>({ current: false });

/** Springs up from the timeline into its place. */
export function ArrivingAvatar({
  avatarId,
  size,
}: {
  avatarId: number;
  size: number;
}): ReactElement {
  const hasOpened = useContext(HasOpenedContext);
  const still = useReducedMotion();
  const [landed] = useState(() => new Animated.Value(hasOpened.current && !still ? 0 : 1));
  useEffect(() => {
    const spring = Animated.spring(landed, {
      toValue: 1,
      stiffness: 220,
      damping: 13,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [landed]);
  const translateY = landed.interpolate({ inputRange: [0, 1], outputRange: [size, 0] });
  return (
    <Animated.View style={{ transform: [{ translateY }, { scale: landed }] }}>
      <Avatar avatarId={avatarId} size={size} />
    </Animated.View>
  );
}
