import Papa from 'papaparse';

import { cellText } from '@/lib/domain/csv';

import { headerScore } from './headers';
import { MAX_ROWS, type SheetRow } from './types';

// A comma comes last because it is also a decimal mark.
const DELIMITERS = ['\t', ';', '|', ','];
const PREVIEW_CHARACTERS = 16_000;
export const HEADER_REACH = 30;
const MAX_BROKEN_ROWS = 20;

/** The delimiter that reveals a header or, failing that, splits the most rows. Title rows mislead Papa's own guess. */
function delimiterOf(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, PREVIEW_CHARACTERS), { delimiter, skipEmptyLines: 'greedy' });
    const split = data.slice(0, HEADER_REACH).filter((cells) => cells.length > 1);
    return Math.max(0, ...split.map(headerScore)) * HEADER_REACH + split.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** The filled rows of CSV or pasted text, stopping one past `MAX_ROWS`. */
export function splitRows(source: string): SheetRow[] {
  // Excel does not show a "sep=" line, so it takes no row number.
  let text = source.replace(/\r\n?/g, '\n').replace(/^\ufeff?("?sep=.*\n)?/i, '');
  const delimiter = delimiterOf(text);
  const rows: SheetRow[] = [];
  let number = 0;

  for (let broken = 0; text; broken++) {
    const chunk = text;
    let start = 0;
    text = '';
    Papa.parse<string[]>(chunk, {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }, parser) => {
        number++;
        if (errors.length) {
          // A stray quote swallows the rows below it, so reading starts again on the next line.
          const line = chunk.slice(start).split('\n', 1)[0];
          rows.push({ number, cells: line.split(delimiter).map(cellText), fault: 'brokenQuotes' });
          text = chunk.slice(start + line.length + 1);
          // Each restart reads the rest again; past a few, the quotes are taken as plain text.
          if (broken === MAX_BROKEN_ROWS) text = text.replace(/"/g, '”');
          return parser.abort();
        }
        start = meta.cursor;
        const cells = data.map(cellText);
        if (cells.some(Boolean)) rows.push({ number, cells });
        if (rows.length > MAX_ROWS) parser.abort();
      },
    });
  }
  return rows;
}
