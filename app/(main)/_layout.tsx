import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { containFaults } from '@/components/frame/FaultBoundary';

export default function MainLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} screenLayout={containFaults} />;
}
