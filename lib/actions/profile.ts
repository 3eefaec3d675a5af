import { and, eq, sql } from 'drizzle-orm';

import type { Database, Reader } from '@/lib/db/database';
import { documents } from '@/lib/db/schema';
import { readSettings, writeSettings } from '@/lib/db/settings';
import { profileChanges, type ProfileForm } from '@/lib/domain/clients/profile-form';
import type { FileStore } from '@/lib/domain/ports';
import type { BillingDocument } from '@/lib/domain/records/billing';
import { Refusal } from '@/lib/domain/refusal';

async function refuseUsedNumber(q: Reader, kind: BillingDocument['kind'], number: string): Promise<void> {
  const used = await q
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.kind, kind), eq(documents.number, number)))
    .limit(1);
  if (used.length > 0) throw new Refusal('clients.profile.numberUsed', { number });
}

export const writeProfile = (db: Database, opened: ProfileForm, sent: ProfileForm): Promise<void> =>
  db.write(async (tx) => {
    const changes = profileChanges(await readSettings(tx.q), opened, sent);
    for (const kind of ['invoice', 'quote'] as const) {
      const numbering = changes[`${kind}Numbering`];
      if (numbering) await refuseUsedNumber(tx.q, kind, numbering.prefix + numbering.next);
    }
    await writeSettings(tx, changes);
  });

async function isLogoInUse(q: Reader, fileName: string): Promise<boolean> {
  if ((await readSettings(q)).profile.logoFileName === fileName) return true;
  const printed = await q
    .select({ id: documents.id })
    .from(documents)
    .where(sql`json_extract(${documents.seller}, '$.logoFileName') = ${fileName}`)
    .limit(1);
  return printed.length > 0;
}

/** Removes a logo's file once neither the profile nor any document names it. */
export async function releaseLogo(db: Database, files: FileStore, fileName: string | null): Promise<void> {
  if (fileName && !(await db.read((q) => isLogoInUse(q, fileName)))) await files.remove(fileName);
}

export async function replaceLogo(db: Database, files: FileStore, logoFileName: string | null): Promise<void> {
  const { profile: before } = await db.read(readSettings);
  try {
    await db.write(async (tx) =>
      writeSettings(tx, { profile: { ...(await readSettings(tx.q)).profile, logoFileName } }),
    );
  } finally {
    // After a failed write it is the new file that nothing names.
    for (const fileName of [before.logoFileName, logoFileName]) await releaseLogo(db, files, fileName);
  }
}
