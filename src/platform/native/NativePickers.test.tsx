import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { AppState, Platform } from 'react-native';

import { PickerSheet } from '../../ui/PickerSheet';
import { SheetHost } from '../../ui/SheetHost';
import { NativeDatePicker, NativeTimePicker } from './NativePickers';

let resolveDialog: (result: object) => void;

const mockDialog = {
  open: jest.fn((_options) => new Promise((resolve) => (resolveDialog = resolve))),
  dismiss: jest.fn(async () => resolveDialog({ action: 'dismissedAction' })),
};
const mockPhone = { timeZone: 'Europe/Berlin' };

function mockDialogModule() {
  return {
    __esModule: true,
    get default() {
      return mockDialog;
    },
  };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('expo-localization/build/ExpoLocalization', () => ({
  getLocales: () => [{ languageCode: 'de', regionCode: 'DE' }],
  getCalendars: () => [{ timeZone: mockPhone.timeZone, uses24hourClock: true }],
}));

const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };

/** Returns the dates that the native picker received, on the wall clock that it shows. */
function getNativeDates() {
  const options =
    Platform.OS === 'ios' ? screen.getByTestId('ios-picker').props : mockDialog.open.mock.lastCall?.[0];
  const toDateTime = (epochMs = 0) => DateTime.fromMillis(epochMs, { zone: options.timeZoneName });
  return { selected: toDateTime(options.date ?? options.value), maximum: toDateTime(options.maximumDate) };
}

async function selectOnWallClock(fields: object) {
  const selected = getNativeDates().selected.set(fields);
  const result = { timestamp: selected.toMillis(), utcOffset: selected.offset };
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('ios-picker'), 'change', { nativeEvent: result });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    await act(async () =>
      resolveDialog({ action: 'hour' in fields ? 'timeSetAction' : 'dateSetAction', ...result }),
    );
  }
}

async function cancelPicker() {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  } else {
    await act(mockDialog.dismiss);
  }
}

function renderTimePicker(value = '06:00') {
  render(<NativeTimePicker Sheet={PickerSheet} label="Start" value={value} {...callbacks} />, {
    wrapper: SheetHost,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPhone.timeZone = 'Europe/Berlin';
});

describe('time picker on a day whose 02:30 does not exist', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-03-29T10:00Z') }));
  afterEach(() => jest.useRealTimers());

  it.each(['00:00', '02:30', '23:59'])('shows %s', (time) => {
    renderTimePicker(time);

    expect(getNativeDates().selected.toFormat('HH:mm')).toBe(time);
  });

  it('confirms 02:30', async () => {
    renderTimePicker();

    await selectOnWallClock({ hour: 2, minute: 30 });

    expect(callbacks.onConfirm.mock.calls).toEqual([['02:30']]);
  });
});

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('date picker in %s', (timeZone) => {
  beforeEach(() => {
    mockPhone.timeZone = timeZone;
    render(
      <NativeDatePicker
        Sheet={PickerSheet}
        label="Start"
        value="2026-05-01"
        maxDate="2026-05-20"
        {...callbacks}
      />,
      { wrapper: SheetHost },
    );
  });

  it('shows the value and the maximum date', () => {
    const { selected, maximum } = getNativeDates();

    expect([selected.toISODate(), maximum.toISODate()]).toEqual(['2026-05-01', '2026-05-20']);
  });

  it('confirms the selected date', async () => {
    await selectOnWallClock({ day: 20 });

    expect(callbacks.onConfirm.mock.calls).toEqual([['2026-05-20']]);
  });
});

it('calls only onDismiss when cancelled', async () => {
  renderTimePicker();

  await cancelPicker();

  expect([callbacks.onDismiss.mock.calls.length, callbacks.onConfirm.mock.calls.length]).toEqual([1, 0]);
});

if (Platform.OS === 'ios') {
  it('confirms nothing while the wheels turn', () => {
    renderTimePicker();

    fireEvent(screen.getByTestId('ios-picker'), 'change', { nativeEvent: { timestamp: 0 } });

    expect(callbacks.onConfirm).not.toHaveBeenCalled();
  });
} else {
  it('does not reopen the dialog on a render with new callbacks', () => {
    renderTimePicker();

    screen.rerender(
      <NativeTimePicker
        Sheet={PickerSheet}
        label="Start"
        value="06:00"
        onConfirm={jest.fn()}
        onDismiss={jest.fn()}
      />,
    );

    expect(mockDialog.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog without a callback on unmount', async () => {
    renderTimePicker();

    await act(async () => screen.unmount());

    expect([mockDialog.dismiss.mock.calls.length, callbacks.onDismiss.mock.calls.length]).toEqual([1, 0]);
  });

  it('dismisses the dialog in the background', async () => {
    renderTimePicker();

    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background'));

    expect(callbacks.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('calls onDismiss when the dialog cannot open', async () => {
    mockDialog.open.mockRejectedValueOnce(new Error('Not attached to an Activity'));

    renderTimePicker();
    await act(() => new Promise(setImmediate));

    expect(callbacks.onDismiss).toHaveBeenCalledTimes(1);
  });
}
