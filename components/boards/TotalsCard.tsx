import type { ReactNode } from 'react';

import type { Boards, BoardTotals } from '@/lib/domain/boards/totals';

import { ResultCard } from '../ResultCard';
import { notesOn, useWording } from './wording';

type Props = {
  boards: Boards;
  totals: BoardTotals;
  /** Why there is no answer yet. */
  missing?: string;
  /** Rows that were begun and are not counted. */
  leftOut?: number;
};

/** Leads with the cost, or with the volume until something has a price. Its height holds still while one types. */
export function TotalsCard({ boards, totals, missing, leftOut = 0 }: Props): ReactNode {
  const words = useWording(boards);
  const { t, format } = words;
  const priced = totals.cost !== null;
  const notes = [...notesOn(boards, words), ...(leftOut > 0 ? [t('boards.leftOut', { count: leftOut })] : [])];
  const stats = [
    { label: t('boards.net'), value: words.volume(totals.net) },
    { label: t('boards.toBuy'), value: words.volume(totals.toBuy) },
    { label: t('boards.boards'), value: format.number(totals.pieces) },
  ];
  return (
    <ResultCard
      label={t(priced ? 'boards.cost' : 'boards.toBuy')}
      figure={missing ? null : priced ? words.cost(totals.cost) : words.volume(totals.toBuy)}
      sentence={missing ?? notes.join(' ')}
      stats={missing ? stats.map(({ label }) => ({ label, value: '–' })) : stats}
    />
  );
}
