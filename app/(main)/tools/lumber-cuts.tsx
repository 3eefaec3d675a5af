import type { ReactNode } from 'react';

import { CutToolScreen } from '@/components/cuts/CutToolScreen';

export default function LumberCutsRoute(): ReactNode {
  return <CutToolScreen type="dimensional" />;
}
