import { listProjectChoices, type ProjectChoice } from '@/lib/db/project-links';

import { useQuery } from './query';

export const useProjectChoices = (): ProjectChoice[] | undefined => useQuery(listProjectChoices, []);
