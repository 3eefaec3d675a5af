import Big from 'big.js';

import { cellText, writeCsv } from './csv';

test('formulas stay text and negative numbers stay numbers', () => {
  expect(writeCsv([['=SUM(A1)', '-1+1', '@x', '+1\n2', '-12.50', -3, new Big('-0.5'), null, 'a,"b"']])).toBe(
    `\ufeff"'=SUM(A1)","'-1+1","'@x","'+1\n2",-12.50,-3,-0.5,,"a,""b"""\r\n`,
  );
});

test('a decimal comma brings semicolons', () => {
  expect(writeCsv([['Tür', new Big('-1234.5'), 0.25]], ',')).toBe('\ufeffTür;-1234,5;0,25\r\n');
});

test('only a guarding apostrophe is taken off', () => {
  expect(["'=A1", "''tis", "'tis", ' Side '].map(cellText)).toEqual(['=A1', "'tis", "'tis", 'Side']);
});
