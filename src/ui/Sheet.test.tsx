import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { Button } from './Button';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

const UNIT_OPTIONS = [
  { value: 'C', label: 'Celsius' },
  { value: 'F', label: 'Fahrenheit' },
];

function UnitSettings() {
  const [isOpen, setIsOpen] = useState(false);
  const [unit, setUnit] = useState('C');
  return (
    <>
      <Button label="Edit" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Settings" onClose={() => setIsOpen(false)}>
        <SelectField label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      </Sheet>
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function getVisibleTitles() {
  return screen.queryAllByRole('heading').map((heading) => heading.props.children.props.children);
}

describe('an open Sheet', () => {
  beforeEach(() => {
    render(<UnitSettings />, { wrapper: SheetHost });
    pressButton('Edit');
  });

  it('hides the screen from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('restores the screen when Close is pressed', () => {
    pressButton('Close');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('closes when the backdrop is pressed', () => {
    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

    expect(getVisibleTitles()).toEqual([]);
  });

  it('closes when its owner unmounts', () => {
    screen.rerender(<></>);

    expect(getVisibleTitles()).toEqual([]);
  });

  it('is hidden by a sheet that opens above it', () => {
    pressButton('Unit');

    expect(getVisibleTitles()).toEqual(['Unit']);
  });

  it("updates with its owner's state", () => {
    pressButton('Unit');
    fireEvent.press(screen.getByRole('radio', { name: 'Fahrenheit' }));

    expect(screen.getByRole('button', { name: 'Unit' })).toHaveAccessibilityValue({ text: 'Fahrenheit' });
  });

  it("closes only the topmost sheet on the platform's back action", () => {
    pressButton('Unit');

    if (Platform.OS === 'android') {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    } else {
      fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
    }

    expect(getVisibleTitles()).toEqual(['Settings']);
  });
});
