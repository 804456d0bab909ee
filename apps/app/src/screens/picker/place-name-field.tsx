import { MAX_LENGTH } from '@meetup-eta/core';
import { words } from '@meetup-eta/wording';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';

export function PlaceNameField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'onSubmitEditing'>,
): ReactElement {
  return (
    <TextField
      label={words.picker.placeName}
      placeholder={words.picker.unnamedSpot}
      maxCharacters={MAX_LENGTH.destName}
      autoCapitalize="words"
      autoComplete="off"
      enterKeyHint="done"
      {...props}
    />
  );
}
