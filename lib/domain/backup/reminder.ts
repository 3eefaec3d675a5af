import type { Instant } from '../calendar';
import type { Stamp } from '../stamp';

export const REMINDER_DAYS = 30;
const DAY_MS = 86_400_000;

/** `stamp` is the newest change that the backup holds. */
export type LastBackup = { at: Instant; stamp: Stamp | null };
export type BackupStanding = { last: LastBackup | null; latestStamp: Stamp | null };

export const hasUnsavedChanges = ({ last, latestStamp }: BackupStanding): boolean =>
  latestStamp !== (last?.stamp ?? null);

/** Before the first backup, the days count from the first launch. */
export const isBackupOverdue = (standing: BackupStanding, firstLaunch: Instant, now: Instant): boolean =>
  hasUnsavedChanges(standing) && now - (standing.last?.at ?? firstLaunch) >= REMINDER_DAYS * DAY_MS;
