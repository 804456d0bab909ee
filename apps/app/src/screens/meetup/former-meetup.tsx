import { words } from '@meetup-eta/wording';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useGoHome } from './use-go-home';

/** For someone who was removed while looking at the meetup. */
export function FormerMeetup(): ReactElement {
  const { former, formerMessage } = words.meetup;
  return (
    <Screen footer={<Button label={words.common.home} onPress={useGoHome()} />}>
      <EmptyState heading={1} icon={LogOut} title={former} message={formerMessage} />
    </Screen>
  );
}
