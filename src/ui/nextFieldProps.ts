import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Makes a text field's return key focus the next text field, with the keyboard staying open. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;
