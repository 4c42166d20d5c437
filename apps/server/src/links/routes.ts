import type { FastifyInstance } from 'fastify';
import { sendPage, type Page } from '../http/page.ts';
import { reportParams, type ReportParams } from '../http/validation.ts';
import { joinCode } from '../reports/schemas.ts';
import type { Services } from '../services.ts';
import { APP_SCHEME, storesOf, type AppIdentity } from './app-identity.ts';
import { deletionPage, privacyPage } from './legal-pages.ts';
import { BROKEN_LINK_PAGE, CLAIM_PAGE, JOIN_PAGE } from './pages.ts';

/** The public pages, and the files that let a phone open the app's links in the app. */
export async function linkRoutes(app: FastifyInstance, { settings }: Services): Promise<void> {
  const { phoneApp } = settings;

  app.get<{ Params: ReportParams & { code: string } }>(
    '/join/:reportId/:code',
    { schema: { params: reportParams.keys({ code: joinCode }) }, attachValidation: true },
    ({ params: { reportId, code }, validationError }, reply) => {
      if (validationError) return sendPage(reply.status(404), BROKEN_LINK_PAGE);
      const links = linksTo(phoneApp, `join/${reportId}/${code}`);
      return sendPage(reply, { ...JOIN_PAGE, code, links });
    },
  );

  app.get<{ Params: ReportParams }>(
    '/claim/:reportId',
    { schema: { params: reportParams }, attachValidation: true },
    ({ params: { reportId }, validationError }, reply) => {
      if (validationError) return sendPage(reply.status(404), BROKEN_LINK_PAGE);
      return sendPage(reply, { ...CLAIM_PAGE, links: linksTo(phoneApp, `claim/${reportId}`) });
    },
  );

  app.get('/privacy', (_request, reply) => sendPage(reply, privacyPage(settings)));
  app.get('/delete-account', (_request, reply) => sendPage(reply, deletionPage(settings)));

  if (phoneApp.appleTeamId) {
    app.get('/.well-known/apple-app-site-association', () => appleAssociation(phoneApp));
  }
  if (phoneApp.androidFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', () => androidAssociation(phoneApp));
  }
}

function linksTo(phoneApp: AppIdentity, screen: string): Page['links'] {
  const { ios, android } = storesOf(phoneApp);
  return [
    ...(ios ? [{ label: 'App Store', href: ios }] : []),
    { label: 'Google Play', href: android },
    { label: 'Uygulamada aç / Open in the app', href: APP_SCHEME + screen },
  ];
}

function appleAssociation({ id, appleTeamId }: AppIdentity): object {
  const components = [{ '/': '/join/*' }, { '/': '/claim/*' }];
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components }] } };
}

function androidAssociation({ id, androidFingerprints }: AppIdentity): object {
  const target = {
    namespace: 'android_app',
    package_name: id,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
