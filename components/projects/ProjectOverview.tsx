import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ask, reportError } from '@/context/notices';
import { countOwned, deleteProject, editProject, type ProjectDetail } from '@/context/projects';
import { useFormats, useText } from '@/context/text';

import { LinkedDocuments } from '../billing/LinkedDocuments';
import { Button } from '../Button';
import { Card, RowGroup } from '../Card';
import { openClient } from '../clients/ClientRow';
import { StatusPicker } from '../fields/StatusPicker';
import { frameStyles, KEYBOARD_SCROLL } from '../frame/frame-styles';
import { goBack } from '../frame/Header';
import { ListRow } from '../ListRow';
import { ResultCard } from '../ResultCard';
import { Text } from '../Text';
import { ChangeOrders } from './ChangeOrders';
import { ProjectLinks } from './ProjectLinks';
import { RunningTimer } from './RunningTimer';

export function ProjectOverview({ project, onEdit }: { project: ProjectDetail; onEdit(): void }): ReactNode {
  const t = useText();
  const format = useFormats();
  const { id, clientId, totals } = project;
  const money = (amount: number): string => format.money(amount, project.currency);

  async function remove(): Promise<void> {
    const owned = (await countOwned(id)).filter(({ count }) => count > 0);
    const lines = owned.map(({ kind, count }) => `\n• ${t(`projects.remove.${kind}`, { count })}`).join('');
    const goes = lines ? t('projects.remove.goesWith') + lines : t('projects.remove.goes');
    const question = { title: t('projects.remove.title'), message: `${goes}\n\n${t('projects.remove.stays')}` };
    if (!(await ask({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await deleteProject(id);
    goBack();
  }

  return (
    <ScrollView {...KEYBOARD_SCROLL} contentContainerStyle={frameStyles.content}>
      <ResultCard
        testID="project-total"
        label={t('projects.totals.total')}
        figure={money(totals.total)}
        sentence={
          totals.changes === 0
            ? t('projects.totals.beforeTax')
            : t('projects.totals.withChanges', { quoted: money(totals.quoted), changes: money(totals.changes) })
        }
        stats={(['labour', 'expenses', 'left'] as const).map((figure) => ({
          label: t(`projects.totals.${figure}`),
          value: money(totals[figure]),
        }))}
      />
      <RunningTimer projectId={id} />
      <StatusPicker
        kind="project"
        label={t('common.status')}
        value={project.statusId}
        onChange={(statusId) => void editProject(id, { statusId }).catch(reportError)}
      />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={t('clients.client')}
          detail={project.clientName ?? t('clients.none')}
          onPress={clientId ? () => openClient(clientId) : onEdit}
        />
        <ListRow
          icon="pricetag-outline"
          hue="green"
          title={t('projects.priceIt')}
          detail={t(`projects.models.${project.pricingModel}`)}
          onPress={() => router.navigate(`/tools/pricing?project=${id}`)}
        />
      </RowGroup>
      {!!project.notes && (
        <Card title={t('common.notes')}>
          <Text selectable>{project.notes}</Text>
        </Card>
      )}
      <ChangeOrders project={project} />
      <LinkedDocuments projectId={id} />
      <ProjectLinks projectId={id} />
      <Button look="plain" danger icon="trash-outline" label={t('projects.remove.title')} onPress={remove} />
    </ScrollView>
  );
}
