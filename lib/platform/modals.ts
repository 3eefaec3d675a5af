import { Platform } from 'react-native';

const DISMISSAL_MS = 80;

/**
 * Waits for a sheet that was just closed to leave. Until then iOS takes away whatever is opened over it, and hands the
 * dismissal of the sheet beneath to the one on top, which leaves the lower one stuck on screen.
 */
export async function sheetGone(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resume) => setTimeout(resume, DISMISSAL_MS));
}
