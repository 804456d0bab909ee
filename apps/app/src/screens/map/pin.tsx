import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const SIDE = 96;

/** Its tip is the middle of its box, so centring it on a spot points at that spot. */
export function Pin(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: SIDE, height: SIDE, pointerEvents: 'none' }}>
      <Svg width={SIDE} height={SIDE} viewBox="-48 -48 96 96">
        <Ellipse rx={7} ry={3} fill="#000" opacity={0.22} />
        <Path
          d="M0 0C-9-10-17-18-17-28a17 17 0 0 1 34 0C17-18 9-10 0 0z"
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-28} r={6} fill={colors.card} />
      </Svg>
    </View>
  );
}
