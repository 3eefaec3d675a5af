import { vibrate, type Feel } from '@/lib/platform/haptics';

import { store } from './store';

/** A named haptic, unless the user has switched them off. */
export function feel(name: Feel): void {
  if (store.getState().settings.haptics) vibrate(name);
}
