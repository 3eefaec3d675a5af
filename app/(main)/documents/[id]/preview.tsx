import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentPreview } from '@/components/billing/print/DocumentPreview';

export default function DocumentPreviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentPreview key={id} id={id} />;
}
