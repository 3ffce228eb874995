import { fireEvent, render, screen } from '@testing-library/react-native';

import { Switch } from './Switch';

function pressSwitch(props: { disabled?: boolean; isBusy?: boolean } = {}) {
  const onValueChange = jest.fn();
  render(<Switch label="Pump" value={false} onValueChange={onValueChange} {...props} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Pump' }));
  return onValueChange;
}

describe('Switch', () => {
  it('requests the opposite value when pressed', () => {
    expect(pressSwitch().mock.calls).toEqual([[true]]);
  });

  it('stays unchecked until its value prop changes', () => {
    pressSwitch();

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it.each([{ disabled: true }, { isBusy: true }])('ignores a press with %j', (props) => {
    expect(pressSwitch(props)).not.toHaveBeenCalled();
  });
});
