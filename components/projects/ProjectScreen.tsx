import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useProject } from '@/context/projects';
import { useText } from '@/context/text';

import { Segmented } from '../Chips';
import { MissingRecord } from '../MissingRecord';
import { Screen } from '../Screen';
import { ExpenseList } from './ExpenseList';
import { ProjectOverview } from './ProjectOverview';
import { ProjectSheet } from './ProjectSheet';
import { TaskList } from './TaskList';
import { TimeList } from './TimeList';

const PAGES = ['overview', 'tasks', 'time', 'expenses'] as const;

export function ProjectScreen({ id }: { id: string }): ReactNode {
  const t = useText();
  const project = useProject(id);
  const [page, setPage] = useState<(typeof PAGES)[number]>('overview');
  const [editing, setEditing] = useState(false);
  if (!project) return <MissingRecord title={t('common.project')} record={project} />;
  const edit = (): void => setEditing(true);
  const options = PAGES.map((value) => ({ value, label: t(`projects.pages.${value}`) }));
  return (
    <Screen
      scroll={false}
      title={project.name}
      action={{ icon: 'create-outline', label: t('projects.edit'), onPress: edit }}
    >
      <View style={{ paddingHorizontal: SPACE.lg, paddingTop: SPACE.md }}>
        <Segmented label={t('common.project')} options={options} value={page} onChange={setPage} />
      </View>
      {page === 'overview' && <ProjectOverview project={project} onEdit={edit} />}
      {page === 'tasks' && <TaskList projectId={id} />}
      {page === 'time' && <TimeList project={project} />}
      {page === 'expenses' && <ExpenseList project={project} />}
      {editing && <ProjectSheet project={project} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
