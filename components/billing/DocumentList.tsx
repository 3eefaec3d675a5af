import type { ReactNode } from 'react';

export function DocumentList(): ReactNode {
  return null;
}
