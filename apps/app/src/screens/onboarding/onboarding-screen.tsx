import { words } from '@meetup-eta/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../client-context';
import { Avatar } from '../../ui/avatar';
import { FailureBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ProfileFields, useProfileForm } from '../../ui/profile-fields';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { useAction } from '../../use-action';
import { Greeting } from './greeting';

export function OnboardingScreen({ onDone }: { onDone: () => void }): ReactElement {
  const client = useClient();
  const form = useProfileForm();
  const save = useAction(async () => {
    const profile = form.validate();
    if (!profile) return;
    await client.identity.setProfile(profile);
    onDone();
  });
  return (
    <Screen
      footer={
        <>
          <FailureBanner failure={save.failure} />
          <Button label={words.entry.continue} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <View style={styles.page}>
        <Greeting
          {...words.entry.onboarding}
          picture={<Avatar avatarId={form.avatarId} size={96} />}
        />
        <ProfileFields form={form} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { marginVertical: 'auto', gap: space.xl + space.xs } });
