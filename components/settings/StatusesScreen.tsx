import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { moveStatus, useCountedStatuses } from '@/context/status-editing';
import { useStatusName } from '@/context/statuses';
import { useText } from '@/context/text';

import { Button } from '../Button';
import { Loading, Screen } from '../Screen';
import { ReorderList } from './ReorderList';
import { StatusSheet } from './StatusSheet';

export function StatusesScreen(): ReactNode {
  const t = useText();
  const nameOf = useStatusName();
  const kind = useLocalSearchParams().kind === 'boardList' ? 'boardList' : 'project';
  const statuses = useCountedStatuses(kind);
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const rows = statuses?.map((status) => ({
    id: status.id,
    title: nameOf(status),
    detail: [
      status.uses ? t(`settings.statuses.uses.${kind}`, { count: status.uses }) : t('settings.unused'),
      ...(status.closed ? [t('settings.statuses.closed')] : []),
    ].join(' · '),
  }));

  return (
    <Screen
      title={t(`settings.rows.${kind}.title`)}
      hue={kind === 'project' ? 'violet' : 'amber'}
      scroll={false}
      footer={<Button icon="add" label={t('settings.statuses.add')} onPress={() => setEditing({})} />}
    >
      {rows ? (
        <ReorderList
          rows={rows}
          hint={t('settings.statuses.hint')}
          onOpen={(id) => setEditing({ id })}
          onMove={moveStatus}
        />
      ) : (
        <Loading />
      )}
      {editing && statuses && (
        <StatusSheet
          kind={kind}
          status={statuses.find(({ id }) => id === editing.id)}
          others={statuses.filter(({ id }) => id !== editing.id)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
