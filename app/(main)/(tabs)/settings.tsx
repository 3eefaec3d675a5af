import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useText } from '@/context/text';

export default function SettingsTab(): ReactNode {
  return <Screen tab title={useText()('common.tabs.settings')} />;
}
