import type { ReactNode } from 'react';

import { useFormats, useText } from '@/context/text';
import { lineAmount, type Priced } from '@/lib/domain/billing/totals';
import type { LineItem } from '@/lib/domain/records/billing';

import { ListRow } from '../ListRow';
import { quantityText } from './wording';

type Props = { line: LineItem; of: Pick<Priced, 'currency' | 'taxes'>; onPress?(): void; actions?: ReactNode };

export function LineRow({ line, of: { currency, taxes }, ...row }: Props): ReactNode {
  const t = useText();
  const format = useFormats();
  const sum = `${quantityText(line, format)} × ${format.price(line.unitPrice, currency)}`;
  return (
    <ListRow
      {...row}
      testID="line"
      title={line.description}
      detail={taxes.length > 0 && !line.taxable ? `${sum} · ${t('billing.line.untaxed')}` : sum}
      value={format.money(lineAmount(line, currency), currency)}
    />
  );
}
