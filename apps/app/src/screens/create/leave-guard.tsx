import { words } from '@meetup-eta/wording';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ConfirmSheet } from '../../ui/sheet';
import { askBeforeUnload } from './ask-before-unload';

interface LeaveGuardProps {
  hasUnsaved: boolean;
  question: string;
  /** While a step covers the form, going back closes that step. */
  closeStep?: () => void;
}

/** Asks before the back button, a swipe or a closing tab throws away what was entered. */
export function LeaveGuard({
  hasUnsaved,
  question,
  closeStep,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsaved || closeStep !== undefined, ({ data }) => {
    if (closeStep) closeStep();
    else setHeldBack(data.action);
  });
  useEffect(() => (hasUnsaved ? askBeforeUnload() : undefined), [hasUnsaved]);

  if (!heldBack) return null;
  return (
    <ConfirmSheet
      destructive
      title={question}
      message={words.plan.discardExplained}
      confirmLabel={words.plan.discard}
      cancelLabel={words.plan.keepEditing}
      onConfirm={() => {
        setHeldBack(null);
        navigation.dispatch(heldBack);
      }}
      onClose={() => setHeldBack(null)}
    />
  );
}
