import * as z from 'zod/mini';

import * as f from './fields';

/** `units` is how the size was entered and is shown. */
export const measurement = z.object({ id: f.id, label: f.text, size: f.size, units: f.units });

export const journalEntryRecord = z.object({
  ...f.stamped,
  projectId: z.nullable(f.id),
  date: f.date,
  createdAt: f.instant,
  text: f.text,
  milestone: f.flag,
  measurements: z.array(measurement),
});

/** Points are pixels of the photo. */
export const stroke = z.object({ colour: f.text, points: z.array(z.tuple([z.number(), z.number()])) });

export const attachmentRecord = z.object({
  ...f.stamped,
  entryId: f.id,
  kind: z.enum(['photo', 'audio']),
  fileName: f.fileName,
  width: z.nullable(f.count),
  height: z.nullable(f.count),
  annotation: z.array(stroke),
  durationSec: z.nullable(f.count),
  position: z.int(),
});

export type Measurement = z.infer<typeof measurement>;
export type JournalEntry = z.infer<typeof journalEntryRecord>;
export type Stroke = z.infer<typeof stroke>;
export type Attachment = z.infer<typeof attachmentRecord>;
