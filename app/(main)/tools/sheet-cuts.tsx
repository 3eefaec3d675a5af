import type { ReactNode } from 'react';

import { CutToolScreen } from '@/components/cuts/CutToolScreen';

export default function SheetCutsRoute(): ReactNode {
  return <CutToolScreen type="sheet" />;
}
