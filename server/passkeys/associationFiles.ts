import type { App } from '../http/app';
import type { Settings } from '../settings';

/** Serves the files with which iOS and Android allow the app to use this host's passkeys. */
export function registerAssociationFiles(app: App, settings: Settings): void {
  const config = { isPublic: true };
  const { APPLE_TEAM_ID, IOS_BUNDLE_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings;

  app.get('/.well-known/apple-app-site-association', { config }, () => ({
    webcredentials: { apps: APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`] : [] },
  }));

  app.get('/.well-known/assetlinks.json', { config }, () =>
    ANDROID_CERT_FINGERPRINTS.map((fingerprint) => ({
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );
}
