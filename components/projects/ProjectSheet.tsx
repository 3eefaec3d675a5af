import type { ReactNode } from 'react';

import { useDraftForm } from '@/context/form';
import { saveProject } from '@/context/projects';
import { useSetting } from '@/context/settings';
import { useStatuses } from '@/context/statuses';
import { useText } from '@/context/text';
import { fromMinor, toMinor } from '@/lib/domain/numbers/money';
import { projectRecord, type Project } from '@/lib/domain/records/projects';

import { ClientPicker } from '../clients/ClientPicker';
import { FormField } from '../fields/FormField';
import { MoneyField } from '../fields/NumberField';
import { Picker } from '../fields/Picker';
import { StatusPicker } from '../fields/StatusPicker';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';

type Props = {
  project?: Project;
  /** Whom a new project is for. */
  clientId?: string;
  onSaved?(id: string): unknown;
  onClose(): void;
};

function ProjectForm({ project, clientId, statusId, onSaved, onClose }: Props & { statusId: string }): ReactNode {
  const t = useText();
  const usualCurrency = useSetting('currency');
  const currency = project?.currency ?? usualCurrency;
  const form = useDraftForm(`project:${project?.id ?? `new:${clientId ?? ''}`}`, {
    name: project?.name ?? '',
    clientId: project?.clientId ?? clientId ?? null,
    statusId,
    pricingModel: project?.pricingModel ?? 'fixed',
    quoted: project?.quotedTotal ? fromMinor(project.quotedTotal, currency) : '',
    notes: project?.notes ?? '',
  });
  const models = projectRecord.shape.pricingModel.options.map((value) => ({
    value,
    label: t(`projects.models.${value}`),
  }));
  return (
    <FormSheet
      title={project ? t('projects.edit') : t('projects.new')}
      form={form}
      onClose={onClose}
      onSave={async ({ quoted, ...values }) => {
        const id = await saveProject(
          { ...values, currency, quotedTotal: toMinor(quoted || '0', currency) },
          project?.id,
        );
        onSaved?.(id);
      }}
    >
      <FormField form={form} name="name" as={TextField} label={t('common.name')} required autoFocus={!project} />
      <FormField form={form} name="clientId" as={ClientPicker} optional />
      <FormField form={form} name="statusId" as={StatusPicker} kind="project" label={t('common.status')} />
      <FormField form={form} name="pricingModel" as={Picker} options={models} label={t('projects.pricingModel')} />
      <FormField
        form={form}
        name="quoted"
        as={MoneyField}
        currency={currency}
        label={t('projects.quotedPrice')}
        hint={t('projects.quotedHint')}
      />
      <FormField form={form} name="notes" as={TextField} label={t('common.notes')} multiline />
    </FormSheet>
  );
}

export function ProjectSheet(props: Props): ReactNode {
  const statuses = useStatuses('project');
  const statusId = props.project?.statusId ?? (statuses?.find(({ closed }) => !closed) ?? statuses?.[0])?.id;
  return statusId ? <ProjectForm {...props} statusId={statusId} /> : null;
}
