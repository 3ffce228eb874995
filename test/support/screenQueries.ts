import { screen, within } from '@testing-library/react-native';

import type { Simulator } from '../../dev/simulator/simulator';

type Element = ReturnType<typeof screen.getByRole>;

/** Returns the Dashboard tile of the sensor with `label`. */
export function getTile(label: string): Element {
  return screen.getByRole('button', { name: new RegExp(`^${label}, `) });
}

export function getConnectionBadge(): Element {
  return screen.getByLabelText(/^Connection: /);
}

/** Returns queries for the Control card of the channel with `channelId`. */
export function withinChannel(channelId: string): ReturnType<typeof within> {
  return within(screen.getByTestId(`channel-${channelId}`));
}

export function getCommandBodies({ requestLog }: Simulator): unknown[] {
  return requestLog.filter(({ method }) => method === 'PATCH').map(({ body }) => JSON.parse(body));
}
