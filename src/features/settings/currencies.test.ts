import { findCurrencies } from './currencies';

function findCodes(query: string, firstCodes: string[] = []): string[] {
  return findCurrencies(query, firstCodes).map(({ code }) => code);
}

describe('findCurrencies', () => {
  it('lists firstCodes first, once each', () => {
    const codes = findCodes('', ['SEK', 'SEK']);

    expect(codes.lastIndexOf('SEK')).toBe(0);
  });

  it('includes a first code that has no name', () => {
    expect(findCurrencies('xts', ['XTS'])).toEqual([{ code: 'XTS', name: 'XTS' }]);
  });

  it('ignores letter case, accents and surrounding spaces', () => {
    expect(findCodes(' CORDOBA ')).toEqual(['NIO']);
  });
});
