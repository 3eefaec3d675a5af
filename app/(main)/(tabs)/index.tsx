import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useText } from '@/context/text';

export default function HomeTab(): ReactNode {
  return <Screen tab title={useText()('common.tabs.index')} />;
}
