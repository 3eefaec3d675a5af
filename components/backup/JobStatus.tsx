import type { ReactNode } from 'react';

import { useText } from '@/context/text';

import { Banner } from '../Banner';
import { ProgressBar } from '../ProgressBar';
import type { Job } from './use-job';

export function JobStatus({ job: { working, outcome } }: { job: Job }): ReactNode {
  const t = useText();
  if (working) return <ProgressBar label={t(`backup.steps.${working.step}`)} share={working.share} />;
  return outcome && <Banner {...outcome} />;
}
