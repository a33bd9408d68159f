// Checks all of the phone apps that can be checked without Xcode or the Android SDK.
//   --release     also refuse a placeholder server address and Google's test ad ids
//   --files-only  skip the slow part: autolinking, codegen and the bundles
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { androidChecks } from './phone/androidChecks';
import { buildChecks } from './phone/buildChecks';
import { iconChecks } from './phone/iconChecks';
import { iosChecks } from './phone/iosChecks';
import { type Checks, openProject } from './phone/project';
import { releaseChecks, settingsChecks } from './phone/settingsChecks';

const { values: flags } = parseArgs({
  options: { release: { type: 'boolean' }, 'files-only': { type: 'boolean' } },
});
const project = openProject(process.cwd());
const scratch = await mkdtemp(join(tmpdir(), 'sofa-jury-phone-'));

const checks: Checks = {
  ...settingsChecks,
  ...(flags.release ? releaseChecks : {}),
  ...iconChecks,
  ...androidChecks,
  ...iosChecks,
  ...(flags['files-only'] ? {} : buildChecks(scratch)),
};

let failures = 0;
for (const [name, check] of Object.entries(checks)) {
  try {
    await check(project);
    console.log(`ok    ${name}`);
  } catch (error) {
    failures += 1;
    const reason = error instanceof Error ? error.message : String(error);
    console.error(`FAIL  ${name}\n${reason.replace(/^/gm, '      ')}`);
  }
}
await rm(scratch, { recursive: true });

console.log(`\n${Object.keys(checks).length - failures} passed, ${failures} failed`);
if (failures > 0) process.exitCode = 1;
