import { US_REGION } from '@/test/database';

import { createFormats } from './formats';

const choices = { language: 'en', units: 'imperial', precision: 16, inchStyle: 'inches' };
const us = createFormats(US_REGION, choices);
const germany = createFormats({ ...US_REGION, locale: 'de-DE', separators: { decimal: ',', group: '.' } }, choices);
const india = createFormats({ ...US_REGION, locale: 'en-IN', country: 'IN' }, choices);

test('money follows the currency and the region', () => {
  expect(us.money(-409629, 'USD')).toBe('−$4,096.29');
  expect(us.money(13580, 'JPY')).toBe('¥13,580');
  expect(us.price('0.085', 'USD')).toBe('$0.085');
  expect(germany.money(312125, 'EUR')).toBe('3.121,25\u00a0€');
  expect(india.money(123456700, 'INR')).toBe('₹12,34,567.00');
});

test('numbers and dates follow the region, not the language', () => {
  expect([germany.number('2.5'), germany.percent('8.25'), germany.date('2027-03-01')]).toEqual([
    '2,5',
    '8,25\u00a0%',
    '01.03.2027',
  ]);
  expect([us.number('1.845', 2), us.percent('15'), us.date('2027-03-01')]).toEqual(['1.85', '15%', '03/01/2027']);
});

test('money has one figure where the phone insists on digits of another script', () => {
  const { NumberFormat } = Intl;
  const spy = jest.spyOn(Intl, 'NumberFormat').mockImplementation((_, options) => new NumberFormat('mr-IN', options));
  expect(createFormats({ ...US_REGION, locale: 'mr-IN' }, choices).money(12550, 'INR')).toBe('₹125.50');
  spy.mockRestore();
});

test('a sum too large to be exact is not shown', () => {
  expect([us.money(2 ** 53, 'USD'), us.money(1e24, 'USD')]).toEqual(['–', '–']);
});
