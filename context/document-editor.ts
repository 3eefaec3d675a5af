import { router } from 'expo-router';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { createDocument, editDocument } from '@/lib/actions/billing/documents';
import { replaceInvoice } from '@/lib/actions/billing/invoices';
import type { Reader } from '@/lib/db/database';
import { listDocuments } from '@/lib/db/documents-list';
import { paidOn } from '@/lib/db/payments';
import { findRecord } from '@/lib/db/querying';
import { documents, projects } from '@/lib/db/schema';
import {
  blankContent,
  contentOf,
  redated,
  type DocumentContent,
  type DocumentKind,
} from '@/lib/domain/billing/content';
import type { DocumentForm } from '@/lib/domain/billing/form';
import { flatLine } from '@/lib/domain/billing/lines';
import { today } from '@/lib/domain/calendar';
import type { Minor } from '@/lib/domain/numbers/money';
import { PRICING_MODELS, type PricingModel } from '@/lib/domain/pricing/job';
import type { BillingDocument, LineItem } from '@/lib/domain/records/billing';
import type { Project } from '@/lib/domain/records/projects';
import { newId } from '@/lib/platform/ids';

import { database } from './database';
import { useQuery } from './query';
import { currentSettings } from './settings';
import { useSession } from './store';

/** What the editor is opened for. It is both the route's parameters and the name of the unfinished form. */
export type EditorTask = {
  kind: DocumentKind;
  client?: string;
  project?: string;
  /** The document that is edited, or that a new one starts from. */
  from?: string;
  mode?: 'edit' | 'copy' | 'revise' | 'replace';
  /** Tells apart the quotes that other screens hand over. */
  handover?: string;
  /** How a quote that was handed over was priced. Its project may only be chosen in the editor. */
  model?: PricingModel;
};

const DRAFT_PREFIX = 'document:';

export const draftKeyOf = ({ kind, client, project, from, mode, handover, model }: EditorTask): string =>
  DRAFT_PREFIX + JSON.stringify({ kind, client, project, from, mode, handover, model });

export const openEditor = (task: EditorTask): void => router.navigate({ pathname: '/documents/new', params: task });

export type EditorStart = {
  content: DocumentContent;
  source: BillingDocument | null;
  /** The total may not fall below this. */ paid: Minor;
};

/** A price that was typed on the project starts its first document. The line's id is fixed, as a reopened form needs. */
async function linesFromProject(q: Reader, { id, name, quotedTotal, currency }: Project): Promise<LineItem[]> {
  if (quotedTotal <= 0 || (await listDocuments(q, { projectId: id, today: today() }, 1)).length > 0) return [];
  return [flatLine({ id, description: name, taxable: true }, quotedTotal, currency)];
}

async function readStart(
  q: Reader,
  { kind, client, project, from, mode, handover }: EditorTask,
): Promise<EditorStart | null> {
  const source = from ? await findRecord(q, documents, from) : null;
  if (!source) {
    // An unfinished copy outlives its original, with whatever was typed into it.
    if (mode === 'edit') return null;
    const blank = blankContent(kind, currentSettings(), today());
    const linked = project ? await findRecord(q, projects, project) : null;
    const lines = linked && !handover ? await linesFromProject(q, linked) : [];
    const links = { clientId: client ?? linked?.clientId ?? '', projectId: linked?.id ?? null };
    return {
      content: { ...blank, ...links, lines, currency: linked?.currency ?? blank.currency },
      source: null,
      paid: 0,
    };
  }
  const content = contentOf(source);
  if (mode === 'edit') return { content, source, paid: Math.min(await paidOn(q, source.id), source.total) };
  const renewed = { ...content, ...redated(content, today()) };
  if (mode === 'replace') return { content: renewed, source, paid: await paidOn(q, source.id) };
  // New ids, or a copy would claim the change orders that the original bills.
  return { content: { ...renewed, lines: content.lines.map((line) => ({ ...line, id: newId() })) }, source, paid: 0 };
}

export const useEditorStart = (task: EditorTask): EditorStart | null | undefined =>
  useQuery((q) => readStart(q, task), [task]);

export const finishEditing = ({ from, mode, model }: EditorTask, content: DocumentContent): Promise<string> =>
  database().write(async (tx) => {
    if (from && mode === 'replace') return replaceInvoice(tx, from, content);
    if (from && mode === 'edit') return editDocument(tx, from, content).then(() => from);
    const project = content.projectId && (await findRecord(tx.q, projects, content.projectId));
    if (project && model && PRICING_MODELS.includes(model))
      await tx.update(projects, project.id, { pricingModel: model });
    const revised = from && mode === 'revise' ? await findRecord(tx.q, documents, from) : null;
    return createDocument(tx, content, revised?.id);
  });

export type Unfinished = { key: string; task: EditorTask; form: Partial<DocumentForm> };

/** New documents that were begun and never saved. */
export function useUnfinishedDocuments(): Unfinished[] {
  const forms = useSession(
    ({ drafts }) => Object.fromEntries(Object.entries(drafts).filter(([key]) => key.startsWith(DRAFT_PREFIX))),
    shallowEqual,
  );
  return useMemo(
    () =>
      Object.entries(forms)
        .map(([key, form]) => ({
          key,
          task: JSON.parse(key.slice(DRAFT_PREFIX.length)) as EditorTask,
          form: form as Partial<DocumentForm>,
        }))
        .filter(({ task, form }) => form && task.mode !== 'edit'),
    [forms],
  );
}
