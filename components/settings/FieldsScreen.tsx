import { useState, type ReactNode } from 'react';

import { moveField, useCountedFields } from '@/context/custom-fields';
import { useText } from '@/context/text';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loading, Screen } from '../Screen';
import { FieldSheet } from './FieldSheet';
import { ReorderList } from './ReorderList';

export function FieldsScreen(): ReactNode {
  const t = useText();
  const fields = useCountedFields();
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const rows = fields?.map(({ id, label, type, uses }) => ({
    id,
    title: label,
    detail: [
      t(`settings.fields.types.${type}`),
      uses ? t('settings.fields.uses', { count: uses }) : t('settings.unused'),
    ].join(' · '),
  }));

  return (
    <Screen
      title={t('settings.rows.fields.title')}
      hue="cyan"
      scroll={rows?.length === 0}
      footer={<Button icon="add" label={t('settings.fields.add')} onPress={() => setEditing({})} />}
    >
      {!rows && <Loading />}
      {rows?.length === 0 && (
        <EmptyState icon="pricetags-outline" title={t('settings.fields.none')} hint={t('settings.fields.noneHint')} />
      )}
      {!!rows?.length && (
        <ReorderList
          rows={rows}
          hint={t('settings.fields.hint')}
          onOpen={(id) => setEditing({ id })}
          onMove={moveField}
        />
      )}
      {editing && fields && (
        <FieldSheet
          field={fields.find(({ id }) => id === editing.id)}
          takenLabels={fields.filter(({ id }) => id !== editing.id).map(({ label }) => label)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
