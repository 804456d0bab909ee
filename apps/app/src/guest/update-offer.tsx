import { words } from '@meetup-eta/wording';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Banner } from '../ui/banner';
import { useGuestState } from './guest-state';

/** Shows in a browser that has fetched a new release. Place it where a reload loses nothing. */
export function UpdateOffer(): ReactElement | null {
  const { applyUpdate } = useGuestState();
  const { title, action } = words.web.update;
  return (
    applyUpdate && (
      <Banner icon={RefreshCw} title={title} action={{ label: action, onPress: applyUpdate }} />
    )
  );
}
