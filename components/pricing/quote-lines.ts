import type { Charge } from '@/lib/domain/pricing/price';
import type { LineItem } from '@/lib/domain/records/billing';
import type { Translate } from '@/lib/i18n/text';

/** A charge in the client's words. `pieceName` names a job that is quoted as one line. */
export function quoteLineOf(charge: Charge, t: Translate, pieceName?: string): Omit<LineItem, 'id'> {
  const { kind, qty, unit, unitPrice, taxable } = charge;
  const description = {
    materials: t('pricing.materials'),
    labour: t('pricing.labour'),
    piece: pieceName ?? t('pricing.piece'),
    extra: charge.description || t('pricing.extras.unnamed'),
  }[kind];
  const unitName = unit === 'hour' ? t('billing.unit.hour') : unit && t(`boards.unit.${unit}`);
  return { description, qty, unit: unitName ?? '', unitPrice, taxable };
}
