import {
  type MapView,
  type PickedPlace,
  pinnedSpot,
  suggestedName,
} from '@meetup-eta/client/planning';
import { words } from '@meetup-eta/wording';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useRef, useState } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { PickingProps } from '../picker/picking';
import { PlaceNameField } from '../picker/place-name-field';
import { PlaceMap } from './place-map';

interface PinStepProps extends PickingProps {
  view: MapView;
  /** The place that the pin refines. */
  from?: PickedPlace;
  onBack: () => void;
}

export function PinStep({ view, from, onPick, onBack }: PinStepProps): ReactElement {
  const [name, setName] = useState(from ? suggestedName(from) : '');
  const [isShown, setShown] = useState(false);
  const pin = useRef(view.center);

  const use = (): void => {
    const place = pinnedSpot(pin.current, name, from);
    if (place && isShown) onPick(place);
  };

  return (
    <Screen
      title={words.picker.dropPin}
      leading={{ icon: ChevronLeft, label: words.common.back, onPress: onBack }}
      footer={<Button label={words.picker.useSpot} disabled={!isShown} onPress={use} />}
    >
      <Text variant="caption" color="muted">
        {words.map.moveUnderPin}
      </Text>
      <PlaceMap
        label={words.map.pinLabel}
        view={view}
        onShown={setShown}
        onMove={(center) => {
          pin.current = center;
        }}
      />
      <PlaceNameField value={name} onChangeText={setName} onSubmitEditing={use} />
    </Screen>
  );
}
