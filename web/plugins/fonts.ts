import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { normalizePath, type HtmlTagDescriptor, type Plugin } from 'vite';
import { fonts as textFonts } from '../../src/components/theme.ts';

const ICONS = '@react-native-vector-icons/material-design-icons';
const project = path.resolve(import.meta.dirname, '../..');
const require = createRequire(import.meta.url);

const between = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

const latin = () => between(0x20, 0x17f) + between(0x2010, 0x203a) + 'ȘșȚțƏə€−';

/** Greek, Cyrillic and rarer Latin letters: a browser fetches the whole font when it meets one. */
const OTHER_LETTERS = 'U+180-18E, U+190-217, U+21C-258, U+25A-52F, U+1E00-1FFF';

/** The glyph of every icon whose name is quoted somewhere in the app. */
function iconsInUse() {
  const glyphs = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`) as Record<string, number>;
  const folder = path.join(project, 'src');
  const quoted = new Set(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(file => /\.tsx?$/.test(file))
      .flatMap(file => readFileSync(path.join(folder, file), 'utf8').split(/['"]/)),
  );
  return Object.entries(glyphs)
    .filter(([name]) => quoted.has(name))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

const faces = [
  ...Object.values(textFonts).map(family => ({
    family,
    file: path.join(project, `assets/fonts/${family}.ttf`),
    isText: true,
  })),
  {
    family: 'MaterialDesignIcons',
    file: require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
    isText: false,
  },
];

function fontFace(face: (typeof faces)[number], url: string, range = 'U+0-10FFFF') {
  const display = face.isText ? 'swap' : 'block';
  return {
    tag: 'style',
    injectTo: 'head',
    children: `@font-face{font-family:"${face.family}";src:url("${url}");font-display:${display};unicode-range:${range}}`,
  } satisfies HtmlTagDescriptor;
}

function preload(href: string): HtmlTagDescriptor {
  const attrs = { rel: 'preload', as: 'font', crossorigin: true, href };
  return { tag: 'link', injectTo: 'head', attrs };
}

/** Declares the app's fonts in the page. A build cuts them from 2.6 MB to what most visits need. */
export function fonts(): Plugin[] {
  const tags: HtmlTagDescriptor[] = [];
  return [
    {
      name: 'fonts:serve',
      apply: 'serve',
      transformIndexHtml: () =>
        faces.map(face => fontFace(face, normalizePath(`/@fs/${face.file}`))),
    },
    {
      name: 'fonts:build',
      apply: 'build',
      async renderStart() {
        const emit = (name: string, source: Uint8Array) =>
          `/${this.getFileName(this.emitFile({ type: 'asset', name, source }))}`;

        for (const face of faces) {
          const whole = readFileSync(face.file);
          const characters = face.isText ? latin() : iconsInUse();
          const part = await subsetFont(whole, characters, { targetFormat: 'woff2' });
          const url = emit(`${face.family}.woff2`, part);
          tags.push(fontFace(face, url), preload(url));
          if (face.isText) {
            tags.push(fontFace(face, emit(`${face.family}.ttf`, whole), OTHER_LETTERS));
          }
        }
      },
      transformIndexHtml: () => tags,
    },
  ];
}
