import { APP_ID } from '../../domain/purchases/schemas';
import { Refusal } from '../../domain/refusals';
import type { App } from '../http/app';
import type { Settings } from '../settings';

/** Google's id with the body that certifies ad sellers. It is the same for every publisher. */
const GOOGLE_CERTIFICATION_ID = 'f08c47fec0942fa0';

/** The files by which Apple, Google and ad buyers tie this site to the app. Unset, they claim nothing. */
export function addStoreFiles(app: App, settings: Settings): void {
  const { appleTeamId, androidCertFingerprints, admobPublisherId } = settings;

  app.get('/.well-known/apple-app-site-association', () => {
    const claim = { appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/join/*' }] };
    return { applinks: { details: appleTeamId ? [claim] : [] } };
  });

  app.get('/.well-known/assetlinks.json', () => {
    const claim = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    };
    return androidCertFingerprints.length > 0 ? [claim] : [];
  });

  app.get('/app-ads.txt', () => {
    if (!admobPublisherId) throw new Refusal('not_found');
    return `google.com, ${admobPublisherId}, DIRECT, ${GOOGLE_CERTIFICATION_ID}\n`;
  });
}
