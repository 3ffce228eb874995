import { act, fireEvent, screen } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// At this width, a position on the track equals its level.
const TRACK_WIDTH = 100;
const MOVE_EVENT_COUNT = 60;

/** Drags the slider named `label` from its current level to `toLevel` in 60 move events, then releases it. */
export async function dragSlider(
  label: string,
  toLevel: number,
  { isCancelled = false } = {},
): Promise<void> {
  const slider = screen.getByRole('adjustable', { name: label });
  const fromLevel: number = slider.props['aria-valuenow'];
  // Gesture handler applies a changed configuration asynchronously.
  await act(async () => fireEvent(slider, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } }));

  const moveEvents = Array.from({ length: MOVE_EVENT_COUNT }, (_, index) => ({
    state: State.ACTIVE,
    x: fromLevel + ((toLevel - fromLevel) * (index + 1)) / MOVE_EVENT_COUNT,
  }));
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId(label), [
      { state: State.BEGAN, x: fromLevel },
      { state: State.ACTIVE, x: fromLevel },
      ...moveEvents,
      { state: isCancelled ? State.CANCELLED : State.END, x: toLevel },
    ]),
  );
}
