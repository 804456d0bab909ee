import { words } from '@meetup-eta/wording';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DRAWINGS } from './avatars/drawings';

interface AvatarProps {
  avatarId: number;
  size?: number;
  /** Has screen readers name the animal. Beside a person's name it is only decoration. */
  spoken?: boolean;
}

export const Avatar = memo(function Avatar({
  avatarId,
  size = 44,
  spoken,
}: AvatarProps): ReactElement {
  const drawing = DRAWINGS[avatarId];
  const label = words.common.avatars[avatarId];
  return (
    <View
      {...(spoken
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: drawing?.ground,
      }}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {drawing?.strokes.map(({ d, fill = 'none', stroke, width }) => (
          <Path key={`${d}${fill}`} d={d} fill={fill} stroke={stroke} strokeWidth={width} />
        ))}
      </Svg>
    </View>
  );
});
