import type { ReactNode } from 'react';

import { BoardListScreen } from '@/components/boards/BoardListScreen';
import { RoutedList } from '@/components/boards/RoutedList';

export default function BoardListRoute(): ReactNode {
  return <RoutedList screen={BoardListScreen} />;
}
