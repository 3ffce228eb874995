import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { Button } from './Button';
import { FormNumberField } from './FormNumberField';
import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';

function ExampleForm({ onPasswordRender = () => {} }) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { offset: '', password: '' },
    resolver: () => ({ values: {}, errors: { offset: { type: 'number', message: 'Enter a number.' } } }),
  });
  return (
    <FormScreen
      submitCount={formState.submitCount}
      footer={<Button label="Save" onPress={handleSubmit(() => {})} />}
    >
      <FormNumberField control={control} name="offset" label="Offset" hint="Leaf minus air." isSigned />
      <Profiler id="password" onRender={onPasswordRender}>
        <FormTextField control={control} name="password" label="Password" secureTextEntry />
      </Profiler>
    </FormScreen>
  );
}

describe('form fields', () => {
  it('shows a validation error as an alert', async () => {
    render(<ExampleForm />);

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
  });

  it('does not re-render another field on a keystroke', async () => {
    const onPasswordRender = jest.fn();
    render(<ExampleForm onPasswordRender={onPasswordRender} />);
    onPasswordRender.mockClear();

    await act(async () => fireEvent.changeText(screen.getByLabelText('Offset'), '-2'));

    expect(screen.getByLabelText('Offset')).toHaveDisplayValue('-2');
    expect(onPasswordRender).not.toHaveBeenCalled();
  });

  it('uses a keypad with a minus sign for a signed number', () => {
    render(<ExampleForm />);

    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
    expect(screen.getByLabelText('Offset')).toHaveProp('keyboardType', expectedType);
  });

  it('reveals a password on request', () => {
    render(<ExampleForm />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
