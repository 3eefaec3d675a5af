import { eq } from 'drizzle-orm';

import type { Status } from '@/lib/domain/records/shop';

import type { Reader } from './database';
import { statuses } from './schema';

export const listStatuses = (q: Reader, kind: Status['kind']): Promise<Status[]> =>
  q.select().from(statuses).where(eq(statuses.kind, kind)).orderBy(statuses.position, statuses.id);
