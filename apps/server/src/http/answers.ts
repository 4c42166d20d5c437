import type {
  Account,
  DamageQuery,
  DataExport,
  DeclarationAnswer,
  DecodedChassis,
  NewSession,
  Policy,
  PolicyList,
  Profile,
  ReportSummary,
  ReportView,
  SavedDetails,
  ServiceInfo,
  Tokens,
  VehicleLookup,
} from '@tutanak/domain';

/**
 * What each route answers with when it succeeds, for those that answer JSON. `npm run answers` writes
 * answers.json from this, and a test holds that against every real answer.
 */
export interface Answers {
  'GET /health': { status: 'ok' };
  'GET /ready': { status: 'ok' };
  'GET /v1/service': ServiceInfo;
  'GET /v1/deletions/:receipt': { received: boolean };
  'POST /v1/auth/sign-ins': { url: string };
  'POST /v1/auth/sessions': NewSession;
  'POST /v1/auth/refresh': Tokens;

  'GET /v1/me': Profile;
  'PATCH /v1/me': Profile;
  'GET /v1/me/details': SavedDetails;
  'PATCH /v1/me/details': SavedDetails;
  'POST /v1/me/identity-check': { isMine: boolean };
  'PUT /v1/me/email': Profile;
  'DELETE /v1/me/email': Profile;
  'GET /v1/me/export': DataExport;
  'DELETE /v1/me/deletion': Account;

  'GET /v1/reports': ReportSummary[];
  'GET /v1/reports/:reportId': ReportView;
  'PUT /v1/reports/:reportId': ReportView;
  'PUT /v1/reports/:reportId/scene': ReportView;
  'PUT /v1/reports/:reportId/party': ReportView;
  'PUT /v1/reports/:reportId/signed-version': ReportView;
  'POST /v1/joins': ReportView;
  'POST /v1/reports/:reportId/invite': ReportView;
  'POST /v1/reports/:reportId/confirmation': ReportView;
  'POST /v1/reports/:reportId/submission': ReportView;
  'POST /v1/reports/:reportId/separation': ReportView;
  'POST /v1/reports/:reportId/withdrawal': ReportView;
  'POST /v1/reports/:reportId/correction': ReportView;
  'POST /v1/reports/:reportId/dispute': ReportView;
  'PUT /v1/reports/:reportId/media/:mediaId': DeclarationAnswer;
  'DELETE /v1/reports/:reportId/media/:mediaId': ReportView;
  'PUT /v1/uploads/:reportId/:mediaId': { offset: number };

  'GET /v1/policies': PolicyList;
  'POST /v1/policies/refresh': PolicyList;
  'PUT /v1/policies/reminder': Policy;
  'POST /v1/vehicle-lookups': VehicleLookup;
  'POST /v1/chassis-decodings': DecodedChassis;
  'POST /v1/damage-queries': DamageQuery;
  'GET /v1/damage-queries': DamageQuery[];
  'GET /v1/damage-query-notes': Record<string, string>;
  'POST /v1/damage-query-copies': DamageQuery;
  'PUT /v1/damage-queries/:queryId/note': DamageQuery;
  'GET /v1/damage-queries/:queryId': DamageQuery;
  'PUT /v1/damage-queries/:queryId/saved': DamageQuery;
}
