import { findCurrencyCodes, getCurrencyName } from './currencies';

describe('findCurrencyCodes', () => {
  it('lists firstCodes first, once each', () => {
    expect(findCurrencyCodes('', ['SEK', 'SEK']).lastIndexOf('SEK')).toBe(0);
  });

  it('includes a first code that has no name', () => {
    expect(findCurrencyCodes('xts', ['XTS'])).toEqual(['XTS']);
  });

  it('ignores letter case, accents and surrounding spaces', () => {
    expect(findCurrencyCodes(' CORDOBA ', [])).toEqual(['NIO']);
  });
});

describe('getCurrencyName', () => {
  it('returns the code of a currency that has no name', () => {
    expect(getCurrencyName('XTS')).toBe('XTS');
  });
});
