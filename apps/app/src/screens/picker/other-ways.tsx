import { words } from '@meetup-eta/wording';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { showToast } from '../../platform/toast';
import { ListRow } from '../../ui/list-row';
import { readClipboard } from './read-clipboard';
import { useFinder } from './use-finder';

/* Rows that lead to a place which the lists do not have. */

export function PasteRow(): ReactElement {
  const [finder] = useFinder();
  async function paste(): Promise<void> {
    const text = await readClipboard();
    if (text.trim()) finder.setQuery(text.replace(/\s*\n\s*/g, ' '));
    else showToast(words.picker.nothingToPaste);
  }
  return (
    <ListRow
      chevron
      icon={ClipboardPaste}
      title={words.picker.paste}
      subtitle={words.picker.pasteExplained}
      onPress={paste}
    />
  );
}

export function PinRow({ onPress }: { onPress: () => void }): ReactElement {
  const { dropPin, dropPinExplained } = words.picker;
  return (
    <ListRow
      chevron
      icon={MapPinned}
      title={dropPin}
      subtitle={dropPinExplained}
      onPress={onPress}
    />
  );
}

export function AreasRow({ onPress }: { onPress: () => void }): ReactElement {
  const { choose, chooseExplained } = words.picker.areas;
  return (
    <ListRow chevron icon={Download} title={choose} subtitle={chooseExplained} onPress={onPress} />
  );
}
