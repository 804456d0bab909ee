import { words } from '@meetup-eta/wording';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { openLink } from '../../platform/links';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

export function CreditsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { title, sources } = words.settings.credits;
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {sources.map(({ name, credit, link }) => (
          <ListRow
            key={name}
            icon={ExternalLink}
            title={name}
            subtitle={credit}
            onPress={() => openLink(link)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
