import fc from 'fast-check';

import { getRequestFailure } from '../../../src/api/requestError';
import { createVariantArbitrary, listEdgeCaseBodies } from './arbitraries';
import { ENDPOINTS, NOW_MS, readBody } from './endpoints';

beforeAll(() => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
});

describe.each(Object.entries(ENDPOINTS))('the %s response', (_name, endpoint) => {
  async function checkBody(body: unknown): Promise<void> {
    // `getRequestFailure` rethrows every error that is not a typed failure.
    const shownText = JSON.stringify(await readBody(endpoint, body).catch(getRequestFailure));

    expect(shownText).not.toMatch(/NaN|Infinity|∞|Invalid Date/);
  }

  it('is accepted when it is valid', async () => {
    await expect(readBody(endpoint, endpoint.validBody)).resolves.toBeTruthy();
  });

  it('gives valid data or a typed failure for arbitrary JSON', () =>
    fc.assert(fc.asyncProperty(fc.oneof(fc.jsonValue(), fc.array(fc.jsonValue())), checkBody)));

  it('gives valid data or a typed failure for an arbitrary value in one field', () =>
    fc.assert(fc.asyncProperty(createVariantArbitrary(endpoint.validBody), checkBody)));

  it('gives valid data or a typed failure for each edge case in each field', async () => {
    const failures: string[] = [];

    for (const body of listEdgeCaseBodies(endpoint.validBody)) {
      await checkBody(body).catch((error) => failures.push(`${JSON.stringify(body)}: ${error}`));
    }

    expect(failures).toEqual([]);
  });
});
