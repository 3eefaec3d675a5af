import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useBackupOverdue } from '@/context/backup';
import { useText } from '@/context/text';
import { REMINDER_DAYS } from '@/lib/domain/backup/reminder';

import { Banner } from '../Banner';
import { Button } from '../Button';

export function BackupReminder(): ReactNode {
  const t = useText();
  if (!useBackupOverdue()) return null;
  return (
    <Banner tone="warning" message={t('backup.reminder.message', { days: REMINDER_DAYS })}>
      <Button
        look="tinted"
        label={t('backup.reminder.action')}
        onPress={() => router.navigate('/preferences/backup')}
      />
    </Banner>
  );
}
