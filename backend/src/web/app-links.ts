import type { FastifyInstance } from 'fastify';

export interface AppLinks {
  /** `TEAMID.bundle.identifier` */
  iosAppId?: string;
  android?: { packageName: string; certificateSha256: string[] };
}

/** The files by which iOS and Android let the installed app open a receipt's link. */
export function serveAppLinks(app: FastifyInstance, { iosAppId, android }: AppLinks): void {
  const serve = (file: string, content: unknown): void => {
    app.get(`/.well-known/${file}`, { schema: { hide: true } }, async () => content);
  };
  if (iosAppId) {
    serve('apple-app-site-association', {
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/claim/*' }] }] },
    });
  }
  if (android) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateSha256,
        },
      },
    ]);
  }
}
