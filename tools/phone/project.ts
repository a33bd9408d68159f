import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { DOMParser, type Document, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parsePlist } from 'plist';
import * as z from 'zod';

export const APP = {
  id: 'app.sofajury',
  name: 'Sofa Jury',
  module: 'SofaJury',
  scheme: 'sofajury',
};

const packageSchema = z.object({ dependencies: z.record(z.string(), z.string()) });

/** Reads and parses the files under a project's root. */
export function openProject(root: string) {
  const path = (file: string) => resolve(root, file);
  const text = (file: string) => readFileSync(path(file), 'utf8');
  const json = (file: string): unknown => JSON.parse(text(file));
  return {
    root,
    path,
    text,
    json,
    has: (file: string) => existsSync(path(file)),
    plist: (file: string): unknown => parsePlist(text(file)),
    xml: (file: string) =>
      new DOMParser({ onError: onWarningStopParsing }).parseFromString(text(file), 'text/xml'),
    /** The names of the packages that ship. */
    dependencies: () => Object.keys(packageSchema.parse(json('package.json')).dependencies),
    fontsIn: (folder: string) => readdirSync(path(folder)).filter(file => file.endsWith('.ttf')),

    /** For Groovy, Kotlin, Swift and Ruby, which are searched as text, without comment lines. */
    assertCode(file: string, wanted: string | RegExp) {
      const code = text(file).replace(/^\s*(\/\/|#\s).*$/gm, '');
      const found = typeof wanted === 'string' ? code.includes(wanted) : wanted.test(code);
      assert(found, `${file} lacks ${wanted}`);
    },
  };
}
export type Project = ReturnType<typeof openProject>;

/** Each key says what must hold, and its function throws if it does not. */
export type Checks = Record<string, (project: Project) => void | Promise<void>>;

/** The values that one attribute has on all the elements with this tag. */
export function attributesOf(parent: Document | Element, tag: string, attribute: string) {
  return [...parent.getElementsByTagName(tag)].flatMap(node => node.getAttribute(attribute) ?? []);
}

export function assertSameItems(actual: unknown, expected: readonly string[]) {
  assert(Array.isArray(actual), `Expected a list of ${expected.join(', ')}`);
  assert.deepEqual([...new Set(actual)].sort(), [...expected].sort());
}
