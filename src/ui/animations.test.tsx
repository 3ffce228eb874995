import { act, render } from '@testing-library/react-native';
import Sprout from 'lucide-react-native/icons/sprout';

import { HeroRings } from './HeroRings';
import { Skeleton } from './Skeleton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['Skeleton', <Skeleton key="skeleton" height={80} />],
  ['HeroRings', <HeroRings key="rings" icon={Sprout} isPulsing />],
])('%s animates without a JavaScript timer', (_name, element) => {
  render(element);

  act(() => jest.advanceTimersByTime(1000));

  expect(jest.getTimerCount()).toBe(0);
});
