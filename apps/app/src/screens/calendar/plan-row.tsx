import type { CalendarPlan } from '@meetup-eta/client/planning';
import { words } from '@meetup-eta/wording';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { rowStyle } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

export function PlanRow({
  plan,
  onPress,
}: {
  plan: CalendarPlan;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={rowStyle}>
      <View style={styles.texts}>
        <Text variant="label" color="accent" tabular>
          {plan.isLive ? words.calendar.live(plan.time) : plan.time}
        </Text>
        <Text variant="strong">{plan.name}</Text>
        {plan.details.map((detail) => (
          <Text key={detail} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
      </View>
      <Icon glyph={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
