import { parseTypedNumber } from './typedNumber';

describe.each(['point', 'comma'] as const)('with a decimal %s', separator => {
  test.each([
    ['1.234,50', '1234.5'],
    ['1,234.50', '1234.5'],
    ['1 234,50 €', '1234.5'],
    ["2'450.50", '2450.5'],
    ['2,36,000.00', '236000'],
    ['12,5', '12.5'],
    ['.5', '0.5'],
    ['12.', '12'],
    ['1.234.567', '1234567'],
    ['−24.50', '-24.5'],
    ['24.50-', '-24.5'],
    ['(24.50)', '-24.5'],
    ['-$24.50', '-24.5'],
    ['$ -24.50', '-24.5'],
    ['1\u202f234\u202f567,80', '1234567.8'],
    ['2 36 000', '236000'],
    ['１２３４．５０', '1234.5'],
  ])('reads the amount %s', (text, expected) => {
    expect(parseTypedNumber(text, 2, separator)).toBe(expected);
  });

  test.each([
    '',
    '-',
    '.',
    'abc',
    '1.2.3',
    '1,23,4',
    '0.125',
    '12.3456',
    '1e3',
    '12€50',
    '12 50',
    '-24.50-',
    '(24.50',
  ])('rejects the amount "%s"', text => {
    expect(parseTypedNumber(text, 2, separator)).toBeNull();
  });
});

test.each([
  ['point', '1789'],
  ['comma', '1.789'],
] as const)(
  'a decimal %s decides an ambiguous unit price',
  (separator, expected) => {
    expect(parseTypedNumber('1,789', 6, separator)).toBe(expected);
  },
);

test.each([
  ['point', '12.345'],
  ['comma', '12,345'],
] as const)(
  'with a decimal %s, the amount %s is refused instead of read as thousands',
  (separator, text) => {
    expect(parseTypedNumber(text, 2, separator)).toBeNull();
  },
);
