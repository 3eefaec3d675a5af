import type { ReactNode } from 'react';

import { useText } from '@/context/text';

import { Screen } from '../Screen';
import { CloudCard } from './CloudCard';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';

export function BackupScreen(): ReactNode {
  const t = useText();
  return (
    <Screen title={t('backup.title')} hue="green">
      <ExportCard title={t('backup.export.title')} />
      <ImportCard />
      <CloudCard />
    </Screen>
  );
}
