import { words } from '@meetup-eta/wording';
import Bell from 'lucide-react-native/icons/bell';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactElement } from 'react';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';

/** How to put the web app on an iPhone's Home Screen, with the icons that Safari shows. */
export function InstallSteps(): ReactElement {
  const { share, add, open } = words.web.install;
  return (
    <ListCard>
      <ListRow icon={Share} title={share} />
      <ListRow icon={SquarePlus} title={add} />
      <ListRow icon={Bell} title={open} />
    </ListCard>
  );
}
