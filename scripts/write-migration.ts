// `npm run db:migration -- N` writes migration N: what the schema has gained since snapshot N − 1.
import { readFileSync, writeFileSync } from 'node:fs';

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';

import * as schema from '@/lib/db/schema';

const FOLDER = 'lib/db/migrations';

async function writeMigration(version: number): Promise<void> {
  if (!Number.isInteger(version) || version < 1) throw new Error('Usage: npm run db:migration -- VERSION');
  const before =
    version === 1
      ? await generateSQLiteDrizzleJson({})
      : JSON.parse(readFileSync(`${FOLDER}/${version - 1}.snapshot.json`, 'utf8'));
  const after = { ...(await generateSQLiteDrizzleJson(schema)), id: String(version), prevId: String(version - 1) };
  const statements = (await generateSQLiteMigration(before, after)).map((sql) => sql.replace(/\s+/g, ' ').trim());
  writeFileSync(`${FOLDER}/${version}.json`, `${JSON.stringify(statements, null, 2)}\n`);
  writeFileSync(`${FOLDER}/${version}.snapshot.json`, `${JSON.stringify(after, null, 1)}\n`);
}

void writeMigration(Number(process.argv[2]));
