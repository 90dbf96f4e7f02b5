// The two files by which iOS and Android learn that this server's links belong to the app.
import { Refusal } from '../../../refusal';
import type { Settings } from '../../../settings';
import { phoneApp } from './phone-app';

export function appleAssociation({ APPLE_TEAM_ID }: Settings) {
  if (!APPLE_TEAM_ID) throw new Refusal('not_found', 'APPLE_TEAM_ID is not set');

  const appIDs = [`${APPLE_TEAM_ID}.${phoneApp.id}`];
  const components = [phoneApp.signInPath, ...phoneApp.contentPaths].map((path) => ({ '/': path }));

  return { applinks: { details: [{ appIDs, components }] } };
}

export function androidAssociation({ ANDROID_CERT_FINGERPRINTS }: Settings) {
  if (!ANDROID_CERT_FINGERPRINTS) {
    throw new Refusal('not_found', 'ANDROID_CERT_FINGERPRINTS is not set');
  }

  const target = {
    namespace: 'android_app',
    package_name: phoneApp.id,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
