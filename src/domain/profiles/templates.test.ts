import { PROFILE_TEMPLATES } from './templates';

describe.each([
  ['Seedling', { temperatureC: [20, 24], humidity: [70, 85], vpd: [0.4, 0.8], co2: [400, 600] }],
  ['Vegetative', { temperatureC: [22, 27], humidity: [55, 75], vpd: [0.8, 1.2], co2: [600, 1000] }],
  ['Flowering', { temperatureC: [20, 26], humidity: [40, 65], vpd: [1.2, 1.5], co2: [800, 1200] }],
  ['Drying', { temperatureC: [15, 21], humidity: [55, 60], vpd: [0.7, 0.9], co2: [400, 400] }],
] as const)('the %s template', (phase, ranges) => {
  it.each([
    ['tempDayC', ranges.temperatureC],
    ['tempNightC', ranges.temperatureC],
    ['humDay', ranges.humidity],
    ['humNight', ranges.humidity],
    ['vpdMin', ranges.vpd],
    ['vpdMax', ranges.vpd],
    ['co2Target', ranges.co2],
  ] as const)('has %s within the conventional range %j', (field, [min, max]) => {
    expect(PROFILE_TEMPLATES[phase][field]).toBeGreaterThanOrEqual(min);
    expect(PROFILE_TEMPLATES[phase][field]).toBeLessThanOrEqual(max);
  });
});

it.each([
  ['Seedling', 30, 50],
  ['Vegetative', 30, 50],
  ['Flowering', 30, 50],
  ['Drying', 0, 1],
] as const)('starts the soil range of %s at %i to %i percent', (phase, soilMin, soilMax) => {
  expect(PROFILE_TEMPLATES[phase]).toMatchObject({ soilMin, soilMax });
});
