import { words } from '@meetup-eta/wording';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { recoverFocus } from '../../navigation/recover-focus';
import { FailureBanner } from '../../ui/banner';
import { Button, ButtonRow, grow } from '../../ui/button';
import { Card } from '../../ui/card';
import { space } from '../../ui/theme';
import type { Action } from '../../use-action';

interface InlineEditorProps {
  saveLabel: string;
  save: Action<[]>;
  onCancel: () => void;
  children: ReactNode;
}

/** A setting opened where it stands. A sheet would lose what was typed to a stray tap beside it. */
export function InlineEditor({
  saveLabel,
  save,
  onCancel,
  children,
}: InlineEditorProps): ReactElement {
  // Closing takes the focused button with it.
  useEffect(() => recoverFocus, []);
  return (
    <Card style={styles.card}>
      {children}
      <FailureBanner failure={save.failure} />
      <ButtonRow>
        <Button
          kind="secondary"
          compact
          label={words.common.cancel}
          onPress={onCancel}
          style={grow}
        />
        <Button
          compact
          label={saveLabel}
          busy={save.busy}
          onPress={() => save.run()}
          style={grow}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
