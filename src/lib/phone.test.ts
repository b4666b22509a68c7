import { formatNationalPhone, formatPhone, normalizePhone } from './phone';

test.each([
  '06 00 00 00 01',
  '600000001',
  '+212 0600000001',
  '+212 (0)6-00-00-00-01',
  '00212600000001',
  '212600000001',
  '06.00.00.00.01',
  '٠٦٠٠٠٠٠٠٠١',
  '\u202A+212 600-000001\u202C',
])('normalizes %j', text => {
  expect(normalizePhone(text)).toBe('+212600000001');
});

test.each(['', '060000000', '06000000011', '0522000001', '+33600000001', '06000000a1'])(
  'refuses %j',
  text => {
    expect(normalizePhone(text)).toBeNull();
  },
);

test('accepts a landline when allowsLandline is set', () => {
  expect(normalizePhone('05 22 00 00 01', { allowsLandline: true })).toBe('+212522000001');
});

test('groups the national digits in pairs', () => {
  expect(formatNationalPhone('+212612345678')).toBe('6 12 34 56 78');
});

test('isolates a formatted number as left-to-right text', () => {
  expect(formatPhone('+212612345678')).toMatch(/^\u2066\+212\s6\s12\s34\s56\s78\u2069$/);
});
