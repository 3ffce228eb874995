import { DeviceEventEmitter } from 'react-native';

import { appLifecycle } from './appLifecycle';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  __esModule: true,
  default: {
    getConstants: () => ({ initialAppState: 'unknown' }),
    getCurrentAppState() {},
    addListener() {},
    removeListeners() {},
  },
}));

function emitStates(...states: string[]) {
  states.forEach((state) => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }));
}

it('reports an unknown state as inactive', () => {
  emitStates('unknown');

  expect(appLifecycle.getState()).toBe('inactive');
});

it('reports each state change until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);

  emitStates('inactive', 'background', 'active');
  unsubscribe();
  emitStates('background');

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});
