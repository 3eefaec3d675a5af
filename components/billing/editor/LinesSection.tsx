import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { showToast } from '@/context/notices';
import { useText } from '@/context/text';
import { insertedLine, movedLine } from '@/lib/domain/billing/lines';
import { contentFrom } from '@/lib/domain/billing/form';
import type { LineItem } from '@/lib/domain/records/billing';
import { newId } from '@/lib/platform/ids';

import { Button, IconButton } from '../../Button';
import { RowGroup, Section } from '../../Card';
import { LineRow } from '../LineRow';
import { ChangeOrderOffer } from './ChangeOrderOffer';
import { LineSheet } from './LineSheet';
import type { EditorPart } from './use-content';

type Props = EditorPart & { draftKey: string; invoiceId?: string };

export function LinesSection({ form, draftKey, invoiceId }: Props): ReactNode {
  const t = useText();
  const [lines, kind] = useWatch({
    control: form.control,
    name: ['lines', 'kind', 'currency', 'firstTaxRate', 'secondTaxRate'],
  });
  const content = contentFrom(form.getValues());
  const [open, setOpen] = useState<LineItem | 'new' | null>(null);
  const [ordering, setOrdering] = useState(false);
  const change = (edit: (current: LineItem[]) => LineItem[]): void =>
    form.setValue('lines', edit(form.getValues('lines')));

  const keep = (line: LineItem): void =>
    change((current) =>
      open === 'new' ? [...current, line] : current.map((other) => (other.id === line.id ? line : other)),
    );

  function remove(line: LineItem): void {
    const at = lines.findIndex(({ id }) => id === line.id);
    const without = (current: LineItem[]): LineItem[] => current.filter(({ id }) => id !== line.id);
    const undo = (): void => change((current) => insertedLine(without(current), at, line));
    change(without);
    setOpen(null);
    showToast({ message: t('billing.line.removed'), action: { label: t('common.undo'), onPress: undo } });
  }

  function actionsFor(line: LineItem, at: number): ReactNode {
    const name = line.description;
    const moveTo = (to: number) => (): void => change((current) => movedLine(current, at, to));
    const duplicate = (): void => change((current) => insertedLine(current, at + 1, { ...line, id: newId() }));
    if (!ordering)
      return (
        <IconButton
          icon="copy-outline"
          tone="muted"
          label={t('billing.line.duplicate', { name })}
          onPress={duplicate}
        />
      );
    return (
      <>
        <IconButton
          icon="arrow-up"
          label={t('billing.line.up', { name })}
          disabled={at === 0}
          onPress={moveTo(at - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('billing.line.down', { name })}
          disabled={at === lines.length - 1}
          onPress={moveTo(at + 1)}
        />
      </>
    );
  }

  const orderSwitch = (lines.length > 1 || ordering) && (
    <Button
      look="plain"
      icon={ordering ? 'checkmark' : 'swap-vertical'}
      label={t(ordering ? 'billing.line.ordered' : 'billing.line.reorder')}
      onPress={() => setOrdering(!ordering)}
    />
  );
  return (
    <Section title={t('billing.line.title')} action={orderSwitch}>
      {lines.length > 0 && (
        <RowGroup>
          {lines.map((line, at) => (
            <LineRow
              key={line.id}
              line={line}
              of={content}
              onPress={() => setOpen(line)}
              actions={actionsFor(line, at)}
            />
          ))}
        </RowGroup>
      )}
      <Button look="tinted" icon="add" label={t('billing.line.add')} onPress={() => setOpen('new')} />
      {kind === 'invoice' && <ChangeOrderOffer form={form} invoiceId={invoiceId} />}
      {open && (
        <LineSheet
          draftKey={draftKey}
          line={open === 'new' ? null : open}
          currency={content.currency}
          onSave={keep}
          onDelete={open === 'new' ? undefined : () => remove(open)}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
