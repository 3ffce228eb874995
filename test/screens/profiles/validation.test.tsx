import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectTime } from '../../support/userActions';
import { getFieldHint, getProfile, getWrites, openChiliEditor } from './profileActions';

/** Enters each text in the field that its key labels, then saves. */
async function saveTexts(texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) {
    await enterText(label, text);
  }
  await pressButton('Save');
}

const LIMITS = [
  // Label, just below the minimum, just above the maximum, error.
  ['Light intensity', '-1', '101', 'Enter 0 to 100 %.'],
  ['Day temperature', '4.99', '40.01', 'Enter 5 to 40 °C.'],
  ['Night temperature', '4.99', '40.01', 'Enter 5 to 40 °C.'],
  ['Day humidity', '-0.1', '100.1', 'Enter 0 to 100 %.'],
  ['Night humidity', '-0.1', '100.1', 'Enter 0 to 100 %.'],
  ['VPD minimum', '-0.01', '3.01', 'Enter 0 to 3 kPa.'],
  ['VPD maximum', '-0.01', '3.01', 'Enter 0 to 3 kPa.'],
  ['CO₂ target', '299', '2001', 'Enter 300 to 2000 ppm.'],
  ['Soil minimum', '-0.1', '100.1', 'Enter 0 to 100 %.'],
  ['Soil maximum', '-0.1', '100.1', 'Enter 0 to 100 %.'],
] as const;

describe('Profile limits', () => {
  it.each([
    ['below its minimum', 1],
    ['above its maximum', 2],
  ] as const)('refuses each number just %s', async (_side, columnIndex) => {
    const { simulator } = await openChiliEditor();

    await saveTexts(Object.fromEntries(LIMITS.map((row) => [row[0], row[columnIndex]])));

    expect(LIMITS.map(([label]) => getFieldHint(label))).toEqual(LIMITS.map((row) => row[3]));
    expect(getWrites(simulator)).toEqual([]);
  });

  it('saves each number at its minimum', async () => {
    const { simulator } = await openChiliEditor();

    await saveTexts({
      'Light intensity': '0',
      'Day temperature': '5',
      'Night temperature': '5',
      'Day humidity': '0',
      'Night humidity': '0',
      'VPD minimum': '0',
      'CO₂ target': '300',
      'Soil minimum': '0',
    });

    const { lightSchedule, ...targets } = getProfile(simulator, 'chili');
    expect(lightSchedule.map(({ level }) => level)).toEqual([0, 0, 0, 0]);
    expect(targets).toMatchObject({ tempDayC: 5, tempNightC: 5, humDay: 0, humNight: 0 });
    expect(targets).toMatchObject({ vpdMin: 0, co2Target: 300, soilMin: 0 });
  });

  it('saves each number at its maximum', async () => {
    const { simulator } = await openChiliEditor();

    await saveTexts({
      'Light intensity': '100',
      'Day temperature': '40',
      'Night temperature': '40',
      'Day humidity': '100',
      'Night humidity': '100',
      'VPD maximum': '3',
      'CO₂ target': '2000',
      'Soil maximum': '100',
    });

    const { lightSchedule, ...targets } = getProfile(simulator, 'chili');
    expect(lightSchedule.map(({ level }) => level)).toEqual([100, 100, 100, 100]);
    expect(targets).toMatchObject({ tempDayC: 40, tempNightC: 40, humDay: 100, humNight: 100 });
    expect(targets).toMatchObject({ vpdMax: 3, co2Target: 2000, soilMax: 100 });
  });

  it.each(['VPD', 'Soil'])('refuses a %s minimum that equals the maximum', async (quantity) => {
    await openChiliEditor();

    await saveTexts({ [`${quantity} minimum`]: '2', [`${quantity} maximum`]: '2' });

    expect(getFieldHint(`${quantity} maximum`)).toBe('Must be above the minimum.');
  });

  it('clears the error at the maximum when the minimum is corrected', async () => {
    await openChiliEditor();
    await saveTexts({ 'VPD maximum': '1' });

    await enterText('VPD minimum', '0.99');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('refuses an off time that equals the on time', async () => {
    await openChiliEditor();

    await selectTime('Lights off', '07:00');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Must differ from the on time.');
  });
});

describe('Profile number input', () => {
  it('reads a decimal comma and surrounding spaces', async () => {
    const { simulator } = await openChiliEditor();

    await saveTexts({ 'VPD minimum': ' 0,8 ' });

    expect(getProfile(simulator, 'chili').vpdMin).toBe(0.8);
  });

  it.each([
    ['1,2,3', /Use digits only/],
    ['12abc', /Use digits only/],
    ['', /Enter a number/],
  ])('refuses "%s"', async (text, expectedError) => {
    await openChiliEditor();

    await saveTexts({ 'VPD minimum': text });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

describe('Profile names', () => {
  it.each(['A', 'A'.repeat(40)])('saves "%s" without surrounding spaces', async (name) => {
    const { simulator } = await openChiliEditor();

    await saveTexts({ Name: ` ${name} ` });

    expect(getProfile(simulator, 'chili').name).toBe(name);
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['A'.repeat(41), 'Use at most 40 characters.'],
    [' basil 18/6', 'That name is already in use.'],
  ])('refuses "%s"', async (name, expectedError) => {
    const { simulator } = await openChiliEditor();

    await saveTexts({ Name: name });

    expect(getFieldHint('Name')).toBe(expectedError);
    expect(getWrites(simulator)).toEqual([]);
  });
});

describe('Profile temperatures in °F', () => {
  const settings = { temperatureUnit: 'F' } as const;

  it('sends 78 °F as 25.56 and shows 78 on reopening', async () => {
    const { simulator } = await openChiliEditor({ settings });

    await saveTexts({ 'Day temperature': '78' });
    await pressButton('Edit Chili 12/12');

    expect(getProfile(simulator, 'chili').tempDayC).toBe(25.56);
    expect(screen.getByLabelText('Day temperature')).toHaveDisplayValue('78');
  });

  it('saves 41 and 104 °F', async () => {
    const { simulator } = await openChiliEditor({ settings });

    await saveTexts({ 'Day temperature': '104', 'Night temperature': '41' });

    expect(getProfile(simulator, 'chili')).toMatchObject({ tempDayC: 40, tempNightC: 5 });
  });

  it('refuses 40.9 and 104.1 °F with the limits in °F', async () => {
    await openChiliEditor({ settings });

    await saveTexts({ 'Day temperature': '104.1', 'Night temperature': '40.9' });

    expect(screen.getAllByText('Enter 41 to 104 °F.')).toHaveLength(2);
  });

  it('saves an unedited temperature unchanged', async () => {
    const { simulator } = await openChiliEditor({
      settings,
      beforeLaunch: (app) => void (getProfile(app.simulator, 'chili').tempNightC = 21.37),
    });

    await saveTexts({ Name: 'Renamed' });

    expect(getProfile(simulator, 'Renamed').tempNightC).toBe(21.37);
  });
});
