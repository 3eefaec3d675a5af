import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import { Platform, TurboModuleRegistry } from 'react-native';

import type { BackupTarget, CloudProvider } from '@/lib/domain/backup/cloud';
import { driveTarget } from '@/lib/domain/backup/drive';
import { Refusal } from '@/lib/domain/refusal';

import { driveToken, forgetGoogle, signInToGoogle } from './google-sign-in';
import { iCloudTarget, requireICloud } from './icloud';

type BuildConfig = { appId: string; iCloud: boolean; googleClientIds: Record<string, string | undefined> };

const config: BuildConfig | undefined = Constants.expoConfig?.extra?.cloud;
const clientId = config?.googleClientIds[Platform.OS] ?? '';

/** Those that this build is set up for. Expo Go lacks iCloud's native side. */
export function cloudProviders(): CloudProvider[] {
  const offered = { icloud: config?.iCloud && TurboModuleRegistry.get('CloudStorageCloudKit'), gdrive: clientId };
  return (['icloud', 'gdrive'] as const).filter((provider) => offered[provider]);
}

/** false when the user cancels. */
export async function connectCloud(provider: CloudProvider): Promise<boolean> {
  if (provider === 'gdrive') return signInToGoogle(clientId, config!.appId);
  await requireICloud();
  return true;
}

export const disconnectCloud = (): Promise<void> => forgetGoogle();

export function cloudTarget(provider: CloudProvider, signal: AbortSignal): BackupTarget {
  if (!cloudProviders().includes(provider)) throw new Refusal('backup.cloud.notInBuild');
  if (provider === 'icloud') return iCloudTarget();
  return driveTarget({ address: 'https://www.googleapis.com', token: (renew) => driveToken(clientId, renew), signal });
}

export function onNetworkReturn(listener: () => void): void {
  addNetworkStateListener(({ isConnected }) => isConnected && listener());
}
