import { randomBytes, randomUUID } from 'node:crypto';
import { DAY, fingerprintOf, makeJoinCode, vehicleDetailsOf } from '@tutanak/domain';
import { sampleSignedVersion } from '@tutanak/test/samples';
import { joinedReport } from '@tutanak/test/stages';
import { randomSecret } from '../../apps/server/src/auth/secrets.ts';
import { referenceFor } from '../../dev/insurer/fake-insurer.ts';
import { signatureHeaders } from '../../dev/insurer/verdicts.ts';
import { askForCode, giveEmail, requestDeletion } from '../support/account.ts';
import type { Driver } from '../support/driver.ts';
import { declareMedia, samplePhoto, uploadMedia } from '../support/media.ts';
import { sampleScene, SECTION_A } from '../support/samples.ts';
import {
  completedReport,
  confirmedReport,
  draftReport,
  rejectedReport,
  signedReport,
  submittedReport,
} from '../support/stages.ts';
import type { World } from '../support/world.ts';
import { LOOKUP_ROUTES } from './lookup-routes.ts';

export interface Example {
  /** Ayşe, unless the example names another. */
  caller?: Driver;
  params?: Record<string, string>;
  query?: Record<string, string>;
  /** Text and bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  headersFor?: (payload: string) => Record<string, string>;
}

/** Brings the world to where the request will succeed, and gives the request without sending it. */
type Preparation = (world: World, ayse: Driver) => Example | Promise<Example>;

const SIGN_IN = { codeChallenge: randomSecret(), redirectUri: 'tutanak://welcome' };
const WITNESS = { name: 'Tanık Kişi', phone: '0532 000 00 00', address: 'Kadıköy' };

const noInput: Preparation = () => ({});

/** A valid request for every route of the server. */
export const CATALOGUE: Record<string, Preparation> = {
  'GET /health': noInput,
  'GET /ready': noInput,
  'GET /openapi.json': noInput,
  'GET /v1/service': noInput,
  'GET /.well-known/apple-app-site-association': noInput,
  'GET /.well-known/assetlinks.json': noInput,
  'GET /join/:reportId/:code': async (world) => {
    const { report } = await draftReport(world);
    return { params: { reportId: report.id, code: report.invite.code } };
  },
  'GET /claim/:reportId': aboutReport(signedReport),
  'GET /privacy': async () => ({}),
  'GET /delete-account': async () => ({}),
  'GET /verify/:fingerprint': async (world) => {
    const { report } = await confirmedReport(world);
    return { params: { fingerprint: fingerprintOf(report) } };
  },

  'POST /v1/auth/sign-ins': withBody(SIGN_IN),
  'GET /auth/callback': async ({ http, services }) => {
    const { url } = await http.post('/v1/auth/sign-ins', { json: SIGN_IN }).json<{ url: string }>();
    return { query: queryOf(await services.authProvider.callbackPath(queryOf(url).state, 'ayse')) };
  },
  'POST /v1/auth/sessions': async (world) => ({ body: await world.signInCode('ayse') }),
  'POST /v1/auth/refresh': withRefreshToken,
  'POST /v1/auth/sign-out': withRefreshToken,

  'GET /v1/me': noInput,
  'PATCH /v1/me': withBody({ pushTopics: ['insurer'] }),
  'GET /v1/me/details': noInput,
  'POST /v1/me/identity-check': withBody({ nationalId: '11111111110' }),
  'PATCH /v1/me/details': withBody({
    driver: {},
    removedPlates: ['34ABC12'],
    vehicles: [vehicleDetailsOf(SECTION_A)],
  }),
  'PUT /v1/me/push-token': withBody({ token: 'ExponentPushToken[example]' }),
  'POST /v1/me/email-code': withBody({ email: 'ayse@example.com', language: 'tr' }),
  'PUT /v1/me/email': async (world, ayse) => ({ body: { code: await askForCode(world, ayse) } }),
  'DELETE /v1/me/email': async (world, ayse) => {
    await giveEmail(world, ayse);
    return {};
  },
  'GET /v1/me/export': noInput,
  'POST /v1/me/deletion': withBody({ receipt: randomUUID() }),
  'GET /v1/deletions/:receipt': () => ({ params: { receipt: randomUUID() } }),
  'POST /v1/vehicle-lookups': withBody({
    plate: '06ORN202',
    ownerNumber: '22222222220',
    day: '2027-01-07',
  }),
  'DELETE /v1/me/deletion': async (world, ayse) => {
    await requestDeletion(ayse);
    return { caller: await world.signIn('ayse') };
  },
  'POST /v1/crashes': withBody({
    name: 'TypeError',
    message: 'undefined is not a function',
    stack: 'at HomeScreen (index.bundle:1:2)',
    release: '1.0.0',
    occurredAt: '2026-05-01T09:30:00.000Z',
  }),

  'GET /v1/reports': noInput,
  'PUT /v1/reports/:reportId': () => ({
    params: { reportId: randomUUID() },
    body: { joinCode: makeJoinCode(randomBytes), scene: sampleScene(), again: false },
  }),
  'GET /v1/reports/:reportId': aboutReport(confirmedReport),
  'DELETE /v1/reports/:reportId': aboutReport(draftReport),
  'PUT /v1/reports/:reportId/scene': aboutReport(draftReport, () =>
    firstWriteOf({ ...sampleScene(), addressText: 'Moda Caddesi' }),
  ),
  'PUT /v1/reports/:reportId/party': aboutReport(draftReport, () =>
    firstWriteOf({ ...SECTION_A, witnesses: [WITNESS] }),
  ),
  'POST /v1/joins': async (world) => {
    const { driverB, report } = await draftReport(world);
    return { caller: driverB, body: { code: report.invite.code, reportId: null } };
  },
  'POST /v1/reports/:reportId/invite': async (world) => {
    const { report } = await draftReport(world);
    world.passTime(DAY);
    return { caller: await world.signIn('ayse'), params: { reportId: report.id } };
  },
  'POST /v1/reports/:reportId/confirmation': aboutReport(completedReport, revisionOf),
  'POST /v1/reports/:reportId/submission': aboutReport(confirmedReport, revisionOf),
  'POST /v1/reports/:reportId/separation': aboutReport(completedReport),
  'POST /v1/reports/:reportId/withdrawal': aboutReport(completedReport),
  'POST /v1/reports/:reportId/correction': aboutReport(rejectedReport),
  'PUT /v1/reports/:reportId/signed-version': aboutReport(draftReport, sampleSignedVersion),
  'POST /v1/reports/:reportId/dispute': async (world) => {
    const { driverB, report } = await signedReport(world);
    return { caller: driverB, params: { reportId: report.id } };
  },
  'POST /v1/joins/cancellation': async (world) => {
    const { driverB, report } = await joinedReport(world);
    return { caller: driverB, body: { code: report.invite.code, reportId: report.id } };
  },
  'GET /v1/reports/:reportId/pdf': aboutReport(confirmedReport),
  'GET /v1/reports/:reportId/pdf/one-sided': aboutReport(completedReport),
  'GET /v1/reports/:reportId/pdf/signed': aboutReport(signedReport),
  'POST /v1/insurer/verdicts': async (world) => {
    const { report } = await submittedReport(world);
    return {
      body: { insurerRef: referenceFor(report.id), status: 'accepted' },
      headersFor: (payload) => signatureHeaders(world.services.settings.callbackSecret, payload),
    };
  },

  'PUT /v1/reports/:reportId/media/:mediaId': async (_world, ayse) => {
    const { params, photo } = await draftAndPhoto(ayse);
    return { params, body: photo.declaration };
  },
  'PUT /v1/uploads/:reportId/:mediaId': async (_world, ayse) => {
    const { params, report, photo } = await draftAndPhoto(ayse);
    const { upload } = await declareMedia(ayse, report, photo);
    const { length } = photo.bytes;
    return {
      params,
      query: queryOf(upload.url),
      body: photo.bytes,
      headersFor: () => ({
        'content-type': 'application/octet-stream',
        'content-range': `bytes 0-${length - 1}/${length}`,
      }),
    };
  },
  'GET /v1/reports/:reportId/media/:mediaId': aboutUploadedPhoto,
  'GET /v1/reports/:reportId/media/:mediaId/thumbnail': aboutUploadedPhoto,
  'DELETE /v1/reports/:reportId/media/:mediaId': aboutUploadedPhoto,

  ...LOOKUP_ROUTES,
};

function withBody(body: object): Preparation {
  return () => ({ body });
}

function withRefreshToken(_world: World, ayse: Driver) {
  return { body: { refreshToken: ayse.session.refreshToken } };
}

function aboutReport(stage: typeof draftReport, bodyFor?: (report) => object): Preparation {
  return async (world) => {
    const { report } = await stage(world);
    return { params: { reportId: report.id }, body: bodyFor?.(report) };
  };
}

async function aboutUploadedPhoto(_world: World, ayse: Driver) {
  const { params, report, photo } = await draftAndPhoto(ayse);
  await uploadMedia(ayse, report, photo);
  return { params };
}

async function draftAndPhoto(driver: Driver) {
  const report = await driver.startReport();
  const { occurredAt, coordinates } = report.scene;
  const photo = await samplePhoto({ takenAt: occurredAt, coordinates });
  return { report, photo, params: { reportId: report.id, mediaId: photo.id } };
}

function firstWriteOf(value: object) {
  return { writerId: randomUUID(), seq: 1, value };
}

function revisionOf({ revision }: { revision: number }) {
  return { revision };
}

function queryOf(url: string) {
  return Object.fromEntries(new URLSearchParams(url.split('?')[1]));
}
