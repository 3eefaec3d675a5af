import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SavedPrintScreen } from '@/components/cuts/saved/PrintScreens';

export default function SavedPrintRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedPrintScreen id={id} />;
}
