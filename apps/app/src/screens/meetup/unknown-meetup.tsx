import { words } from '@meetup-eta/wording';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useClient } from '../../client-context';
import { Button } from '../../ui/button';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState } from '../../ui/states';
import { useGoHome } from './use-go-home';

/** The server may know of a meetup that this device has not heard of yet, so it is asked first. */
export function UnknownMeetup(): ReactElement {
  const { sync } = useClient();
  const navigation = useNavigation();
  const goHome = useGoHome();
  const [search, setSearch] = useState<'asking' | 'answered' | 'failed'>('asking');
  const ask = useCallback(() => {
    setSearch('asking');
    sync.fetchAll().then(
      () => setSearch('answered'),
      () => setSearch('failed'),
    );
  }, [sync]);
  useEffect(ask, [ask]);

  if (search === 'asking') return <LoadingScreen />;
  const { unknown, unknownMessage, unreachable, unreachableMessage, enterCode } = words.meetup;
  const home = <Button kind="secondary" label={words.common.home} onPress={goHome} />;
  if (search === 'failed') {
    return (
      <Screen footer={home}>
        <ErrorState
          heading={1}
          icon={WifiOff}
          title={unreachable}
          message={unreachableMessage}
          onRetry={ask}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button label={enterCode} onPress={() => navigation.navigate('Join')} />
          {home}
        </>
      }
    >
      <EmptyState heading={1} icon={Search} title={unknown} message={unknownMessage} />
    </Screen>
  );
}
