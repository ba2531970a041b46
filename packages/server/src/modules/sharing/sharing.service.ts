import type { Context } from '../../context';
import { NotFoundError } from '../../http/errors';
import type { AndroidAssetLinks, AppleAssociation } from './sharing.schemas';

const APP_ID = 'in.shuttleadda.app';

export function getAndroidAssetLinks({ settings }: Context): AndroidAssetLinks {
  if (!settings.androidCertificateFingerprint) throw new NotFoundError('page');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: [settings.androidCertificateFingerprint],
      },
    },
  ];
}

export function getAppleAssociation({ settings }: Context): AppleAssociation {
  if (!settings.appleTeamId) throw new NotFoundError('page');
  return {
    applinks: {
      details: [{ appIDs: [`${settings.appleTeamId}.${APP_ID}`], components: [{ '/': '/app/*' }] }],
    },
  };
}
