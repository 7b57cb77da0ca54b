import { formatDateRange, getPeriodRange } from './periods';

test('the quarter before January is the last one of the previous year', () => {
  expect(getPeriodRange('quarter', new Date(2027, 0, 11), -1)).toEqual({
    from: '2026-10-01',
    to: '2026-12-31',
  });
});

test('the month before 31 March ends on the leap day', () => {
  expect(getPeriodRange('month', new Date(2028, 2, 31), -1)).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test('a range of one whole month is named after it', () => {
  expect(formatDateRange({ from: '2026-03-01', to: '2026-03-31' })).toBe(
    'March 2026',
  );
});
