import type { Client } from '@meetup-eta/client';
import { words } from '@meetup-eta/wording';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClient } from '../../client-context';
import { InstallSteps } from '../../guest/install-steps';
import { mustInstallForNotifications } from '../../guest/iphone';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { radius, space, themedStyles } from '../../ui/theme';
import { useAction } from '../../use-action';
import { Greeting } from './greeting';

const text = words.entry.notifications;

/** Once, and only where an answer can still make a difference. */
export function shouldExplainNotifications({ permissions, preferences }: Client): boolean {
  if (preferences.current.hasSeenNotificationsExplained) return false;
  return permissions.notifications === 'undetermined' || mustInstallForNotifications;
}

export function NotificationsScreen({ onDone }: { onDone: () => void }): ReactElement {
  const styles = useStyles();
  const { permissions, preferences } = useClient();

  function finish(): void {
    preferences.update({ hasSeenNotificationsExplained: true });
    onDone();
  }
  const allow = useAction(() => permissions.requestNotifications().finally(finish));

  const footer = mustInstallForNotifications ? (
    <Button label={words.entry.continue} onPress={finish} />
  ) : (
    <>
      <Button label={text.allow} busy={allow.busy} onPress={allow.run} />
      <Button kind="plain" label={words.common.notNow} onPress={finish} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.page}>
        <Greeting
          title={text.title}
          message={mustInstallForNotifications ? words.web.install.iphoneMessage : text.message}
          picture={
            <View style={styles.disc}>
              <Icon glyph={BellRing} size={44} color="accent" />
            </View>
          }
        />
        {mustInstallForNotifications ? (
          <InstallSteps />
        ) : (
          <ListCard>
            <ListRow strong icon={AlarmClock} {...text.leaveBy} />
            <ListRow strong icon={Radio} {...text.start} />
            <ListRow strong icon={PencilLine} {...text.changes} />
          </ListCard>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { marginVertical: 'auto', gap: space.xxl },
  disc: { padding: 26, borderRadius: radius.round, backgroundColor: colors.accentTint },
}));
