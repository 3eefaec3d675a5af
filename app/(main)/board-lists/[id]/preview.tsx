import type { ReactNode } from 'react';

import { ListPreviewScreen } from '@/components/boards/ListPreviewScreen';
import { RoutedList } from '@/components/boards/RoutedList';

export default function ListPreviewRoute(): ReactNode {
  return <RoutedList screen={ListPreviewScreen} />;
}
