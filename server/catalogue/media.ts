import { mkdir } from 'node:fs/promises';
import fastifyStatic from '@fastify/static';
import type { App } from '../http/app';

export const MEDIA_PATH = '/media/';

/** Serves the media store. A file is named for its contents, so it can be cached for good. */
export async function serveMedia(app: App, mediaDir: string): Promise<void> {
  await mkdir(mediaDir, { recursive: true });
  await app.register(fastifyStatic, {
    root: mediaDir,
    prefix: MEDIA_PATH,
    decorateReply: false,
    allowedPath: path => /^\/[0-9a-f]+\.webp$/.test(path),
    maxAge: '365d',
    immutable: true,
  });
}
