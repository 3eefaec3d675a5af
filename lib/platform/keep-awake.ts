import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. Where the system refuses, it sleeps as usual. */
export function keepAwake(tag: string): () => void {
  const active = activateKeepAwakeAsync(tag);
  active.catch(() => undefined);
  return () => void active.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
