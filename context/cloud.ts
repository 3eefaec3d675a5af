import { AppState } from 'react-native';

import { sync } from '@/lib/actions/backup/sync';
import { changeCloudState, readCloudState } from '@/lib/db/backup-state';
import type { CloudProvider, CloudState } from '@/lib/domain/backup/cloud';
import { withPatience } from '@/lib/domain/backup/patience';
import { createScheduler } from '@/lib/domain/backup/scheduler';
import { cloudProviders, cloudTarget, connectCloud, disconnectCloud, onNetworkReturn } from '@/lib/platform/cloud';

import { inTurn } from './backup-turns';
import { database } from './database';
import { useQuery } from './query';

const AFTER_LAUNCH_MS = 3000;
const AFTER_CHANGE_MS = 30_000;

async function syncIfOn(): Promise<void> {
  const giveWay = new AbortController();
  const { signal } = giveWay;
  try {
    await inTurn(async (shop) => {
      const { provider } = await shop.db.read(readCloudState);
      if (provider) await sync(shop, withPatience(cloudTarget(provider, signal), signal), signal);
    }, giveWay);
  } catch {
    // Any other fault is in the cloud state, where the screen shows it.
    if (signal.aborted) scheduler.soon(AFTER_CHANGE_MS);
  } finally {
    // Ends a transfer that the sync has stopped waiting for.
    giveWay.abort();
  }
}

const scheduler = createScheduler(syncIfOn);

export const syncNow = scheduler.now;

/** Syncs after launch, after changes, on leaving or returning to the app, and when the network returns. */
export function startCloudSync(): void {
  if (cloudProviders().length === 0) return;
  scheduler.soon(AFTER_LAUNCH_MS);
  database().subscribe((tables) => {
    if ([...tables].some((table) => table !== 'deviceValues')) scheduler.soon(AFTER_CHANGE_MS);
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'background') void scheduler.now();
    if (state === 'active') scheduler.soon(AFTER_LAUNCH_MS);
  });
  onNetworkReturn(() => scheduler.soon(AFTER_LAUNCH_MS));
}

export const useCloudState = (): CloudState | undefined => useQuery(readCloudState, []);

/** null turns the cloud off, and leaves its copies where they are. */
export async function chooseCloud(provider: CloudProvider | null): Promise<void> {
  if (provider && !(await connectCloud(provider))) return;
  await inTurn(({ db }) => db.write((tx) => changeCloudState(tx, () => ({ provider, fault: null, syncedAt: null }))));
  if (provider !== 'gdrive') await disconnectCloud();
  void scheduler.now();
}
