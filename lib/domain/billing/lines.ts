import type { LineItem } from '../records/billing';
import { fold, matchesSearch } from '../text';

export function movedLine(lines: LineItem[], from: number, to: number): LineItem[] {
  const others = lines.filter((_, index) => index !== from);
  return insertedLine(others, to, lines[from]);
}

export const insertedLine = (lines: LineItem[], at: number, line: LineItem): LineItem[] => [
  ...lines.slice(0, at),
  line,
  ...lines.slice(at),
];

/** The first of each description, so give the newest lines first. */
export function distinctLines(lines: LineItem[]): LineItem[] {
  const seen = new Set<string>();
  return lines.filter(({ description }) => seen.size < seen.add(fold(description)).size);
}

const MOST_SUGGESTIONS = 6;

export const suggestLines = (past: LineItem[], typed: string): LineItem[] =>
  past
    .filter(({ description }) => description !== typed && matchesSearch(description, typed))
    .slice(0, MOST_SUGGESTIONS);
