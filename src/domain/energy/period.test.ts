import fc from 'fast-check';

import { getDateRange, listDates } from './period';

describe('getDateRange', () => {
  it('counts a leap day', () => {
    expect(getDateRange('2028-03-01', 3)).toEqual({ firstDate: '2028-02-28', lastDate: '2028-03-01' });
  });

  it('spans dayCount distinct dates', () => {
    const dates = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, fc.integer({ min: 1, max: 30 }), (date, dayCount) => {
        const range = getDateRange(date.toISOString().slice(0, 10), dayCount);

        expect(new Set(listDates(range)).size).toBe(dayCount);
      }),
    );
  });
});
