import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

export async function pressElement(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressElement('tab', name);
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function selectTime(label: string, time: string): Promise<void> {
  await pressButton(label);
  await enterText(`${label} picker`, time);
  await pressButton('Done');
}
