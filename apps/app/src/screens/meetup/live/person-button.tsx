import type { ReactElement } from 'react';
import { Touchable } from '../../../ui/touchable';
import type { PersonButtonProps } from './person-button.web';

/** A person as one button, which screen readers say in one sentence. */
export function PersonButton({ spoken, ...rest }: PersonButtonProps): ReactElement {
  return <Touchable aria-label={spoken} {...rest} />;
}
