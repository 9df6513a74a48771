import type {Dependencies} from '../dependencies';
import {PUBLIC_ROUTE} from './authentication';
import type {App} from './types';

/** The files that let the apps use this domain's passkeys. An unconfigured one is 404. */
export function registerWellKnownRoutes(
  app: App,
  {config}: Dependencies,
): void {
  const {BUNDLE_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS} = config;

  if (BUNDLE_ID && APPLE_TEAM_ID) {
    app.get(
      '/.well-known/apple-app-site-association',
      {schema: {...PUBLIC_ROUTE, summary: 'Get the iOS domain association'}},
      () => ({webcredentials: {apps: [`${APPLE_TEAM_ID}.${BUNDLE_ID}`]}}),
    );
  }

  if (BUNDLE_ID && ANDROID_CERTIFICATE_FINGERPRINTS.length > 0) {
    app.get(
      '/.well-known/assetlinks.json',
      {schema: {...PUBLIC_ROUTE, summary: 'Get the Android asset links'}},
      () => [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: BUNDLE_ID,
            sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
          },
        },
      ],
    );
  }
}
