import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { space, themedStyles, useColors } from '../../ui/theme';
import { Pin } from './pin';

const RINGS = [40, 60, 82];
const REACH = 83;

/** The pin in its rings, where a map is still to come or cannot be had. */
export function MapPlaceholder({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.placeholder}>
      <View style={styles.mark}>
        <View aria-hidden>
          <Svg width={2 * REACH} height={2 * REACH}>
            {RINGS.map((r, index) => (
              <Circle
                key={r}
                cx={REACH}
                cy={REACH}
                r={r}
                fill={index === 0 ? colors.accentTint : 'none'}
                stroke={index === 0 ? 'none' : colors.hairline}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.pin}>
          <Pin />
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    backgroundColor: colors.card,
  },
  mark: { marginBottom: space.xs },
  pin: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ translateY: 22 }],
  },
}));
