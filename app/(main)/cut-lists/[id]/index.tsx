import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CutListScreen } from '@/components/cuts/saved/CutListScreen';

export default function CutListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CutListScreen id={id} />;
}
