import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ThemeChoice } from '@/lib/domain/records/settings';

/** The two values that are needed before, or without, the database. */
export type Flags = { theme: ThemeChoice; acceptedAt: string | null };

export const FRESH_FLAGS: Flags = { theme: 'system', acceptedAt: null };

export async function readFlags(): Promise<Flags> {
  const [theme, acceptedAt] = await Promise.all([AsyncStorage.getItem('theme'), AsyncStorage.getItem('acceptedAt')]);
  return { theme: theme === 'light' || theme === 'dark' ? theme : 'system', acceptedAt };
}

export async function writeFlags(changes: Partial<Flags>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
  }
}
