import { words } from '@meetup-eta/wording';
import type { ReactElement } from 'react';
import { openLink } from '../../platform/links';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

export function CreditsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { title, explained, sources } = words.settings.credits;
  return (
    <Sheet title={title} message={explained} onClose={onClose}>
      <ListCard>
        {sources.map(({ name, credit, link }) => (
          <ListRow key={name} title={name} subtitle={credit} onPress={() => openLink(link)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
