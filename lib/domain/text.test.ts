import { matchesSearch, safeFileName } from './text';

test('search ignores case, accents and word order', () => {
  expect(matchesSearch('Müller & Söhne', 'sohne MULL')).toBe(true);
  expect(matchesSearch('Müller & Söhne', 'meier')).toBe(false);
});

test('a file name cannot leave its folder, hide or overflow', () => {
  expect(safeFileName('../../<b>Oak & "Ash"', 'pdf')).toBe('b Oak & Ash.pdf');
  expect(safeFileName('...', 'csv')).toBe('_.csv');
  expect(Buffer.byteLength(safeFileName('🪚'.repeat(500), 'pdf'))).toBeLessThan(255);
});
