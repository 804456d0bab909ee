import { words } from '@meetup-eta/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Avatar } from '../../ui/avatar';
import { Text } from '../../ui/text';
import { radius, space, themedStyles, useColors } from '../../ui/theme';
import { CANVAS, CENTRE, FRIEND_SIZE, FRIENDS, PIN, RINGS } from './scene';

interface IllustrationProps {
  /** An example time, written as this device writes times. */
  time: string;
  width: number;
}

/** A pin, three friends converging on it, and one shared time. */
export function Illustration({ time, width }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scale = width / CANVAS;
  return (
    <View
      accessible
      role="img"
      aria-label={words.entry.home.illustration}
      style={{ width, height: width }}
    >
      <Svg width={width} height={width} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
        {RINGS.map((r) => (
          <Circle key={r} cx={CENTRE} cy={CENTRE} r={r} fill="none" stroke={colors.hairline} />
        ))}
        <G fill="none" stroke={colors.accent} strokeWidth={2.6} strokeLinecap="round">
          {FRIENDS.map(({ way }) => (
            <Path key={way} d={way} strokeDasharray="0.1 8" />
          ))}
        </G>
        <Circle cx={CENTRE} cy={CENTRE} r={52} fill={colors.accentTint} />
        <Path d={PIN} fill={colors.accent} fillRule="evenodd" />
      </Svg>
      {FRIENDS.map(({ avatarId, x, y }) => (
        <View key={avatarId} style={[styles.friend, { left: x * scale, top: y * scale }]}>
          <Avatar avatarId={avatarId} size={FRIEND_SIZE * scale} />
        </View>
      ))}
      <View style={styles.time}>
        <Text
          variant="strong"
          color="inverse"
          tabular
          allowFontScaling={false}
          style={{ fontSize: 16 * scale, lineHeight: 22 * scale }}
        >
          {words.group.allHere} {words.time.about(time)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  friend: { position: 'absolute' },
  time: {
    position: 'absolute',
    top: '69%',
    right: 0,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
}));
