import assert from 'node:assert/strict';
import { relative, resolve, sep } from 'node:path';
import * as z from 'zod';

const NEVER_ON_A_PHONE = /^(bench|dev|scripts|server|test|tools|web|src\/api\/browser)\//;
const APP_CODE = /^(App\.tsx|domain\/|src\/)/;
/** Hermes lacks what these add, while Node and Chromium have it, so no test would miss them. */
const POLYFILLS = ['react-native-get-random-values', 'intl-pluralrules'];

const indexedMapSchema = z.object({
  sections: z.object({ map: z.object({ sources: z.string().array() }) }).array(),
});

/** Checks a bundle's files, which Metro's source map lists in the order they are first imported. */
export function checkBundleSources(sourceMap: unknown, root: string) {
  const sources = indexedMapSchema
    .parse(sourceMap)
    .sections.flatMap(section => section.map.sources)
    .map(source => relative(root, resolve(root, source)).replaceAll(sep, '/'));

  const strays = sources.filter(source => NEVER_ON_A_PHONE.test(source));
  assert(strays.length === 0, `The bundle holds ${strays.join(', ')}`);

  const appStart = sources.findIndex(source => APP_CODE.test(source));
  assert(appStart >= 0, "The bundle holds none of the app's files");
  const beforeApp = sources.slice(0, appStart);
  for (const name of POLYFILLS) {
    const loaded = beforeApp.some(source => source.includes(`node_modules/${name}/`));
    assert(loaded, `index.js must import ${name} before the app`);
  }
}
