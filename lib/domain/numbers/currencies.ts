import { data as published } from 'currency-codes';

export type Currency = { code: string; name: string; places: number };

// The package's table dates from June 2024; ISO 4217 has since added XCG and withdrawn the first three of these.
const ADDED: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder', places: 2 }];
const NOT_PAYABLE = /^(ANG|BGN|CUC|XA[GU]|XB[A-D]|XP[DT]|XDR|XSU|XUA|XTS|XXX)$/;

const KNOWN: Currency[] = [
  ...published.map(({ code, currency, digits }) => ({ code, name: currency, places: digits })),
  ...ADDED,
];
const PLACES = new Map(KNOWN.map(({ code, places }) => [code, places]));

/** The currencies that a new record may take. */
export const CURRENCIES: Currency[] = KNOWN.filter(({ code }) => !NOT_PAYABLE.test(code));

export const placesOf = (currency: string): number => PLACES.get(currency) ?? 2;
