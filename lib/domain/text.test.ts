import { matchesSearch, safeFileName } from './text';

test('search ignores case, accents and word order', () => {
  expect(matchesSearch('Müller & Söhne', 'sohne MULL')).toBe(true);
  expect(matchesSearch('Müller & Söhne', 'meier')).toBe(false);
});

test('a file name holds nothing that Android refuses in a file URI', () => {
  const printable = Array.from({ length: 95 }, (_, at) => String.fromCharCode(32 + at));
  for (const character of printable) {
    const { pathname } = new URL(`file:///${safeFileName(`Oak ${character} ash`, 'pdf')}`);
    expect(pathname).toMatch(/^\/([\w!$&'()+,.;=@~-]|%[0-9A-F]{2})+$/);
  }
});

test('a file name cannot leave its folder, hide or overflow', () => {
  expect(safeFileName('../../<b>Oak & "Ash"', 'pdf')).toBe('b Oak & Ash.pdf');
  expect(safeFileName('...', 'csv')).toBe('_.csv');
  expect(Buffer.byteLength(safeFileName('🪚'.repeat(500), 'pdf'))).toBeLessThan(255);
});
