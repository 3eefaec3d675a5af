import type { ReactNode } from 'react';

export function ProjectList(): ReactNode {
  return null;
}
