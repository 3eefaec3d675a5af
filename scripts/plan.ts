// Usage: npm run -s plan -- JOBS.jsonl [--ms N] [--phone]
// Bundles the runner first, since tsx cannot start under `node --jitless`, our stand-in for phone speed.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { buildSync } from 'esbuild';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { ms: { type: 'string', default: '1000' }, phone: { type: 'boolean' } },
});
if (positionals.length !== 1 || !(Number(values.ms) >= 0)) {
  console.error('Usage: npm run -s plan -- JOBS.jsonl [--ms N] [--phone]');
  process.exit(2);
}

const folder = mkdtempSync(join(tmpdir(), 'plan-'));
try {
  const outfile = join(folder, 'plan.cjs');
  buildSync({ entryPoints: [join(__dirname, 'plan-jobs.ts')], outfile, bundle: true, platform: 'node' });
  const flags = values.phone ? ['--jitless', '--no-expose-wasm'] : [];
  const jobs = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  process.exitCode =
    spawnSync(process.execPath, [...flags, outfile, jobs, values.ms], { stdio: 'inherit' }).status ?? 1;
} finally {
  rmSync(folder, { recursive: true });
}
