import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { dragSlider } from '../../test/support/dragSlider';
import { Slider } from './Slider';

const LABEL = 'Light 1 level';

function renderSlider(props: Partial<ComponentProps<typeof Slider>> = {}) {
  const onCommit = jest.fn();
  render(<Slider label={LABEL} value={80} color="lighting" onCommit={onCommit} {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  return onCommit;
}

function performAction(actionName: string) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('Slider', () => {
  it('commits once for 60 drag events', async () => {
    const onCommit = renderSlider();

    await dragSlider(LABEL, 40);

    expect(onCommit.mock.calls).toEqual([[40]]);
  });

  it('reports the level during a drag', async () => {
    const onChange = jest.fn();
    renderSlider({ onChange });

    await dragSlider(LABEL, 40);

    expect(onChange).toHaveBeenCalledWith(60);
  });

  it.each([
    [130, 100],
    [-30, 0],
  ])('clamps a drag to %i to %i', async (toLevel, expectedLevel) => {
    const onCommit = renderSlider();

    await dragSlider(LABEL, toLevel);

    expect(onCommit.mock.calls).toEqual([[expectedLevel]]);
  });

  it('does not commit a cancelled drag', async () => {
    const onCommit = renderSlider();

    await dragSlider(LABEL, 40, { isCancelled: true });

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('shows its value prop again after a drag', async () => {
    renderSlider({ formatValue: (level) => `${level} %` });

    await dragSlider(LABEL, 40);

    expect(screen.getByText('80 %')).toBeOnTheScreen();
  });

  it('activates on horizontal movement and fails on vertical movement', () => {
    renderSlider();

    expect(getByGestureTestId(LABEL).config).toMatchObject({
      activeOffsetXStart: -10,
      activeOffsetXEnd: 10,
      failOffsetYStart: -10,
      failOffsetYEnd: 10,
    });
  });

  it.each([{ disabled: true }, { isBusy: true }])('ignores input with %j', async (props) => {
    const onCommit = renderSlider(props);

    await dragSlider(LABEL, 40);
    performAction('increment');

    expect(onCommit).not.toHaveBeenCalled();
  });

  it.each([
    ['increment', 90],
    ['decrement', 70],
  ])('commits the screen reader action %s', (actionName, expectedLevel) => {
    const onCommit = renderSlider();

    performAction(actionName);

    expect(onCommit.mock.calls).toEqual([[expectedLevel]]);
  });
});
