import type { ReactNode } from 'react';

import { useDraftForm } from '@/context/form';
import { addChangeOrder, editChangeOrder } from '@/context/project-items';
import { useText } from '@/context/text';
import { today } from '@/lib/domain/calendar';
import { fromMinor, toMinor } from '@/lib/domain/numbers/money';
import type { ChangeOrder, Project } from '@/lib/domain/records/projects';

import { DateField } from '../fields/DateField';
import { FormField } from '../fields/FormField';
import { MoneyField } from '../fields/NumberField';
import { TextField } from '../fields/TextField';
import { Split } from '../Layout';
import { SwitchRow } from '../SwitchRow';
import { ItemSheet } from './ItemSheet';

type Props = { project: Project; order?: ChangeOrder; onClose(): void };

export function ChangeOrderSheet({ project: { id: projectId, currency }, order, onClose }: Props): ReactNode {
  const t = useText();
  const form = useDraftForm(`change-order:${order?.id ?? `new:${projectId}`}`, {
    description: order?.description ?? '',
    price: order ? fromMinor(order.priceDelta, currency) : '',
    date: order?.date ?? today(),
    taxable: order?.taxable ?? true,
    approved: order?.approved ?? false,
  });
  return (
    <ItemSheet
      kind="changeOrders"
      id={order?.id}
      title={order ? t('projects.changes.edit') : t('projects.changes.new')}
      form={form}
      onClose={onClose}
      onSave={({ price, description, ...rest }) => {
        const values = { ...rest, description: description.trim(), priceDelta: toMinor(price, currency) };
        return order ? editChangeOrder(order.id, values) : addChangeOrder(projectId, values);
      }}
    >
      <FormField
        form={form}
        name="description"
        as={TextField}
        label={t('common.description')}
        required
        autoFocus={!order}
      />
      <Split>
        <FormField
          form={form}
          name="price"
          as={MoneyField}
          currency={currency}
          allow="negative"
          label={t('projects.changes.price')}
          hint={t('projects.changes.priceHint')}
          required
        />
        <FormField form={form} name="date" as={DateField} label={t('common.date')} />
      </Split>
      <FormField form={form} name="taxable" as={SwitchRow} label={t('projects.changes.taxable')} />
      <FormField
        form={form}
        name="approved"
        as={SwitchRow}
        label={t('projects.changes.approvedByClient')}
        detail={t('projects.changes.approvedHint')}
      />
    </ItemSheet>
  );
}
