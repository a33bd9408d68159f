import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import sharp from 'sharp';
import * as z from 'zod';
import { iconFiles } from './icons';
import type { Checks } from './project';

const imageSetSchema = z.object({ images: z.object({ filename: z.string() }).array() });

export const iconChecks: Checks = {
  async 'Icons: every size is there'(project) {
    for (const { path, pixels, opaque = false } of iconFiles) {
      const { width, height, hasAlpha } = await sharp(project.path(path)).metadata();
      assert.deepEqual(
        { path, width, height, hasAlpha },
        { path, width: pixels, height: pixels, hasAlpha: !opaque },
      );
    }
  },

  'Icons: the iOS asset catalogue lists them'(project) {
    for (const { path } of iconFiles.filter(icon => icon.path.startsWith('ios/'))) {
      const { images } = imageSetSchema.parse(project.json(`${dirname(path)}/Contents.json`));
      const listed = images.some(image => image.filename === basename(path));
      assert(listed, `${path} is not listed`);
    }
  },
};
