import type { Feature, ServerContext } from '../context';
import { serveMedia } from './media';
import { addCatalogueRoutes } from './routes';

export function catalogueFeature({ catalogue, settings }: ServerContext): Feature {
  return {
    api: app => addCatalogueRoutes(app, catalogue),
    root: app => serveMedia(app, settings.mediaDir),
    close: catalogue.close,
  };
}
