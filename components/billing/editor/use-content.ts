import { useWatch } from 'react-hook-form';

import type { DraftForm } from '@/context/form';
import type { DocumentContent } from '@/lib/domain/billing/content';
import { contentFrom, type DocumentForm } from '@/lib/domain/billing/form';

export type EditorPart = { form: DraftForm<DocumentForm> };

/** The document as typed so far. Only the part that asks is redrawn on each key. */
export const useContent = (form: EditorPart['form']): DocumentContent =>
  contentFrom(useWatch({ control: form.control }) as DocumentForm);
