import type { PickedPlace } from '@meetup-eta/client/planning';

export interface PickingProps {
  onPick: (place: PickedPlace) => void;
}
