import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import * as z from 'zod';
import { checkBundleSources } from './bundleSources';
import { assertSameItems, type Checks, type Project } from './project';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const autolinkingSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

async function run(project: Project, program: string, args: string[]) {
  const options = { cwd: project.root, maxBuffer: MAX_OUTPUT_BYTES };
  const { stdout } = await promisify(execFile)(program, args, options);
  return stdout;
}

function reactNative(project: Project, command: string, options: Record<string, string> = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return run(project, process.execPath, ['node_modules/react-native/cli.js', command, ...flags]);
}

async function checkAutolinking(project: Project) {
  const config = await reactNative(project, 'config');
  const linked = autolinkingSchema.parse(JSON.parse(config)).dependencies;
  const native = project.dependencies().filter(name => project.has(`node_modules/${name}/android`));
  for (const platform of PLATFORMS) {
    const names = Object.keys(linked).filter(name => linked[name]?.platforms[platform]);
    assertSameItems(names, native);
  }
}

async function checkCodegen(project: Project, platform: Platform, scratch: string) {
  const outputPath = join(scratch, `codegen-${platform}`);
  await reactNative(project, 'codegen', { platform, outputPath });
  const files = await readdir(outputPath, { recursive: true });
  const wroteHeaders = files.some(file => file.endsWith('.h'));
  assert(wroteHeaders, 'Codegen wrote no native interfaces');
}

async function checkBundle(project: Project, platform: Platform, scratch: string) {
  const bundle = join(scratch, `${platform}.bundle`);
  await reactNative(project, 'bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
  });
  checkBundleSources(project.json(`${bundle}.map`), project.root);

  const compiler = HERMES_COMPILERS[process.platform];
  assert(compiler, `Hermes has no compiler for ${process.platform}`);
  const flags = ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle];
  await run(project, project.path(`node_modules/hermes-compiler/hermesc/${compiler}`), flags);
}

/** The steps of a release build that need neither Xcode nor the Android SDK. */
export function buildChecks(scratch: string): Checks {
  return {
    'Every native library is linked on both platforms': checkAutolinking,
    'Android: codegen': project => checkCodegen(project, 'android', scratch),
    'iOS: codegen': project => checkCodegen(project, 'ios', scratch),
    'Android: the release bundle': project => checkBundle(project, 'android', scratch),
    'iOS: the release bundle': project => checkBundle(project, 'ios', scratch),
  };
}
