import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useText } from '@/context/text';
import { stopTimer, useRunningEntries, type RunningEntry } from '@/context/time-entries';
import { stopwatch } from '@/lib/domain/projects/time';

import { IconButton } from '../Button';
import { ListRow } from '../ListRow';
import { openProject } from './ProjectRow';

function TimerRow({ entry, linked }: { entry: RunningEntry; linked: boolean }): ReactNode {
  const t = useText();
  const shown = useIsFocused();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!shown) return undefined;
    const ticking = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(ticking);
  }, [shown]);
  return (
    <ListRow
      card
      testID="running-timer"
      icon="stopwatch-outline"
      hue="green"
      title={stopwatch(entry.start, now)}
      detail={linked ? entry.projectName : t('projects.time.running')}
      onPress={linked ? () => openProject(entry.projectId) : undefined}
      actions={
        <IconButton
          look="tinted"
          danger
          icon="stop"
          label={t('projects.time.stop')}
          onPress={() => stopTimer(entry.id)}
        />
      }
    />
  );
}

/** The running timer with its stop button, or nothing. With `projectId`, only that project's. */
export function RunningTimer({ projectId }: { projectId?: string }): ReactNode {
  return useRunningEntries()
    ?.filter((entry) => !projectId || entry.projectId === projectId)
    .map((entry) => <TimerRow key={entry.id} entry={entry} linked={!projectId} />);
}
