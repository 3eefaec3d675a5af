import type { ReactNode } from 'react';

import { draftKeyOf, useEditorStart, type EditorTask } from '@/context/document-editor';
import { useText } from '@/context/text';

import { MissingRecord } from '../../MissingRecord';
import { DocumentEditor } from './DocumentEditor';

export function EditorScreen({ task }: { task: EditorTask }): ReactNode {
  return <Opened key={draftKeyOf(task)} task={task} />;
}

function Opened({ task }: { task: EditorTask }): ReactNode {
  const t = useText();
  const start = useEditorStart(task);
  return start ? (
    <DocumentEditor task={task} start={start} />
  ) : (
    <MissingRecord title={t(`billing.kind.${task.kind}`)} record={start} />
  );
}
