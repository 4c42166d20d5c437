import type { JoinRequest, NewDraft, PartySection, Scene, SectionWrite } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import { loadUser } from '../auth/users.ts';
import { readTogether } from '../db/database.ts';
import { reportParams, type ReportParams } from '../http/validation.ts';
import { loadReport, requireParty } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { confirmReport, submitReport } from './agree.ts';
import { correctReport } from './correction.ts';
import { createDraft, deleteDraft } from './drafts.ts';
import { showReportsToGuest } from './guest.ts';
import { renewInvite } from './invites.ts';
import { cancelJoin, joinReport } from './join.ts';
import { listReports } from './list.ts';
import {
  joinRequest,
  newDraft,
  partySection,
  revisionRead,
  scene,
  sectionWrite,
} from './schemas.ts';
import { saveParty, saveScene } from './sections.ts';
import { separateDrivers } from './separation.ts';
import { withdrawReport } from './withdrawal.ts';

export async function reportRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get('/v1/reports', ({ caller: { userId } }) => {
    // Someone who signed as a guest may have had no account at the time.
    showReportsToGuest(services, loadUser(services, userId).nationalIdHash);
    return listReports(services, userId);
  });

  app.get<{ Params: ReportParams }>(
    '/v1/reports/:reportId',
    { schema: { params: reportParams } },
    ({ caller, params, headers }, reply) => {
      const { role, version } = requireParty(services, caller.userId, params.reportId);
      const etag = `"${version}"`;
      reply.header('etag', etag);
      if (headers['if-none-match'] === etag) return reply.status(304).send();
      const report = readTogether(services.db, () => loadReport(services, params.reportId));
      return reply.send({ ...report, myRole: role });
    },
  );

  app.put<{ Params: ReportParams; Body: NewDraft }>(
    '/v1/reports/:reportId',
    { schema: { params: reportParams, body: newDraft } },
    ({ caller, params, body }) => createDraft(services, caller.userId, params.reportId, body),
  );

  app.delete<{ Params: ReportParams }>(
    '/v1/reports/:reportId',
    { schema: { params: reportParams } },
    ({ caller, params }, reply) => {
      deleteDraft(services, caller.userId, params.reportId);
      return reply.status(204).send();
    },
  );

  app.put<{ Params: ReportParams; Body: SectionWrite<Scene> }>(
    '/v1/reports/:reportId/scene',
    { schema: { params: reportParams, body: sectionWrite(scene) } },
    ({ caller, params, body }) => saveScene(services, caller.userId, params.reportId, body),
  );

  app.put<{ Params: ReportParams; Body: SectionWrite<PartySection> }>(
    '/v1/reports/:reportId/party',
    { schema: { params: reportParams, body: sectionWrite(partySection) } },
    ({ caller, params, body }) => saveParty(services, caller.userId, params.reportId, body),
  );

  app.post<{ Body: JoinRequest }>(
    '/v1/joins',
    { schema: { body: joinRequest } },
    ({ caller, body }) => joinReport(services, caller.userId, body),
  );

  app.post<{ Body: JoinRequest }>(
    '/v1/joins/cancellation',
    { schema: { body: joinRequest } },
    ({ caller, body }, reply) => {
      cancelJoin(services, caller.userId, body);
      return reply.status(204).send();
    },
  );

  app.post<{ Params: ReportParams; Body: { revision: number } }>(
    '/v1/reports/:reportId/confirmation',
    { schema: { params: reportParams, body: revisionRead } },
    ({ caller, params, body }) =>
      confirmReport(services, caller.userId, params.reportId, body.revision),
  );

  app.post<{ Params: ReportParams; Body: { revision: number } }>(
    '/v1/reports/:reportId/submission',
    { schema: { params: reportParams, body: revisionRead } },
    ({ caller, params, body }) =>
      submitReport(services, caller.userId, params.reportId, body.revision),
  );

  app.post<{ Params: ReportParams }>(
    '/v1/reports/:reportId/invite',
    { schema: { params: reportParams } },
    ({ caller, params }) => renewInvite(services, caller.userId, params.reportId),
  );

  app.post<{ Params: ReportParams }>(
    '/v1/reports/:reportId/separation',
    { schema: { params: reportParams } },
    ({ caller, params }) => separateDrivers(services, caller.userId, params.reportId),
  );

  app.post<{ Params: ReportParams }>(
    '/v1/reports/:reportId/withdrawal',
    { schema: { params: reportParams } },
    ({ caller, params }) => withdrawReport(services, caller.userId, params.reportId),
  );

  app.post<{ Params: ReportParams }>(
    '/v1/reports/:reportId/correction',
    { schema: { params: reportParams } },
    ({ caller, params }) => correctReport(services, caller.userId, params.reportId),
  );
}
