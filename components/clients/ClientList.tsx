import type { ReactNode } from 'react';

export function ClientList(): ReactNode {
  return null;
}
