import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { HOUR_MS } from '../../domain/time';
import type { Feature, ServerContext } from '../context';
import { addDeleteAccountPage } from './deleteAccount';
import { addDocuments } from './documents';
import { addStoreFiles } from './storeFiles';

const STATIC_FOLDERS = ['./public', '../../assets/fonts', '../../assets/icons'].map(folder =>
  fileURLToPath(new URL(folder, import.meta.url)),
);

export function pagesFeature(context: ServerContext): Feature {
  return {
    root(app) {
      app.register(fastifyStatic, {
        root: STATIC_FOLDERS,
        prefix: '/pages/',
        wildcard: false,
        maxAge: HOUR_MS,
      });
      addDocuments(app, context);
      addDeleteAccountPage(app, context);
      addStoreFiles(app, context.settings);
    },
  };
}
