import type { ReactNode } from 'react';

import { EditListScreen } from '@/components/boards/EditListScreen';
import { RoutedList } from '@/components/boards/RoutedList';

export default function EditListRoute(): ReactNode {
  return <RoutedList screen={EditListScreen} />;
}
