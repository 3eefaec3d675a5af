import type { ReactNode } from 'react';

import { openEditor, useUnfinishedDocuments } from '@/context/document-editor';
import { useText } from '@/context/text';

import { ListRow } from '../ListRow';

export function UnfinishedDocuments(): ReactNode {
  const t = useText();
  return useUnfinishedDocuments().map(({ key, task, form }) => (
    <ListRow
      key={key}
      card
      icon="create-outline"
      hue="amber"
      title={t(`billing.list.unfinished.${task.kind}`)}
      detail={form.lines?.[0]?.description.slice(0, 80)}
      onPress={() => openEditor(task)}
    />
  ));
}
