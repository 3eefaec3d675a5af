import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentScreen } from '@/components/billing/detail/DocumentScreen';

export default function DocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentScreen key={id} id={id} />;
}
