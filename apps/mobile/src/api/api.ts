import type {
  Account,
  Crash,
  Day,
  DeclarationAnswer,
  DetailsChange,
  JoinRequest,
  Language,
  MediaDeclaration,
  NewDraft,
  PartySection,
  Profile,
  ProfileChange,
  Registration,
  ReportSummary,
  ReportView,
  SavedDetails,
  Scene,
  SectionWrite,
  SignedVersionWrite,
  VehicleLookup,
} from '@tutanak/domain';
import { createLookupApi } from './lookup-api.ts';
import { SignedInClient, type Bytes } from './signed-in-client.ts';

const PDF_PATHS = { report: 'pdf', oneSided: 'pdf/one-sided', signed: 'pdf/signed' };
export type PdfKind = keyof typeof PDF_PATHS;

/** One function for each endpoint of a signed-in user. Each rejects with a `Failure`. */
export type Api = ReturnType<typeof createApi>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Api` is inferred from it.
export function createApi(client: SignedInClient) {
  return {
    listReports: (): Promise<ReportSummary[]> => client.get('/v1/reports'),
    readReport: (id: string): Promise<ReportView> => client.get(reportPath(id)),
    /** Null if the report is still at that version. */
    readReportIfChanged: (id: string, version: number): Promise<ReportView | null> =>
      client.get(reportPath(id), { headers: { 'if-none-match': `"${version}"` } }),
    createDraft: (id: string, draft: NewDraft): Promise<ReportView> =>
      client.send('PUT', reportPath(id), draft),
    deleteDraft: (id: string): Promise<null> => client.send('DELETE', reportPath(id)),
    saveScene: (id: string, write: SectionWrite<Scene>): Promise<ReportView> =>
      client.send('PUT', `${reportPath(id)}/scene`, write),
    saveParty: (id: string, write: SectionWrite<PartySection>): Promise<ReportView> =>
      client.send('PUT', `${reportPath(id)}/party`, write),
    saveSignedVersion: (id: string, write: SignedVersionWrite): Promise<ReportView> =>
      client.send('PUT', `${reportPath(id)}/signed-version`, write),
    join: (request: JoinRequest): Promise<ReportView> => client.send('POST', '/v1/joins', request),
    cancelJoin: (request: JoinRequest): Promise<null> =>
      client.send('POST', '/v1/joins/cancellation', request),
    dispute: (id: string): Promise<ReportView> => client.send('POST', `${reportPath(id)}/dispute`),
    lookUpVehicle: (registration: Registration, day: Day): Promise<VehicleLookup> =>
      client.send('POST', '/v1/vehicle-lookups', { ...registration, day }),
    renewInvite: (id: string): Promise<ReportView> =>
      client.send('POST', `${reportPath(id)}/invite`),
    confirm: (id: string, revision: number): Promise<ReportView> =>
      client.send('POST', `${reportPath(id)}/confirmation`, { revision }),
    submit: (id: string, revision: number): Promise<ReportView> =>
      client.send('POST', `${reportPath(id)}/submission`, { revision }),
    separate: (id: string): Promise<ReportView> =>
      client.send('POST', `${reportPath(id)}/separation`),
    withdraw: (id: string): Promise<ReportView> =>
      client.send('POST', `${reportPath(id)}/withdrawal`),
    correct: (id: string): Promise<ReportView> =>
      client.send('POST', `${reportPath(id)}/correction`),
    downloadPdf: (id: string, kind: PdfKind): Promise<Bytes> =>
      client.download(`${reportPath(id)}/${PDF_PATHS[kind]}`),

    declareMedia: (
      id: string,
      mediaId: string,
      declaration: MediaDeclaration,
    ): Promise<DeclarationAnswer> => client.send('PUT', mediaPath(id, mediaId), declaration),
    removeMedia: (id: string, mediaId: string): Promise<ReportView> =>
      client.send('DELETE', mediaPath(id, mediaId)),
    downloadMedia: (id: string, mediaId: string): Promise<Bytes> =>
      client.download(mediaPath(id, mediaId)),
    downloadThumbnail: (id: string, mediaId: string): Promise<Bytes> =>
      client.download(`${mediaPath(id, mediaId)}/thumbnail`),
    downloadFirstByte: (id: string, mediaId: string): Promise<Bytes> =>
      client.download(mediaPath(id, mediaId), { headers: { range: 'bytes=0-0' } }),

    ...createLookupApi(client),

    readProfile: (): Promise<Profile> => client.get('/v1/me'),
    changeProfile: (change: ProfileChange): Promise<Profile> =>
      client.send('PATCH', '/v1/me', change),
    readSavedDetails: (): Promise<SavedDetails> => client.get('/v1/me/details'),
    changeSavedDetails: (change: DetailsChange): Promise<SavedDetails> =>
      client.send('PATCH', '/v1/me/details', change),
    checkIdentity: (nationalId: string): Promise<{ isMine: boolean }> =>
      client.send('POST', '/v1/me/identity-check', { nationalId }),
    savePushToken: (token: string): Promise<null> =>
      client.send('PUT', '/v1/me/push-token', { token }),
    sendEmailCode: (email: string, language: Language): Promise<null> =>
      client.send('POST', '/v1/me/email-code', { email, language }),
    verifyEmail: (code: string): Promise<Profile> => client.send('PUT', '/v1/me/email', { code }),
    removeEmail: (): Promise<Profile> => client.send('DELETE', '/v1/me/email'),
    downloadMyData: (): Promise<Bytes> => client.download('/v1/me/export'),
    requestDeletion: (receipt: string): Promise<null> =>
      client.send('POST', '/v1/me/deletion', { receipt }),
    keepAccount: (): Promise<Account> => client.send('DELETE', '/v1/me/deletion'),
    reportCrash: (crash: Crash): Promise<null> => client.send('POST', '/v1/crashes', crash),
  };
}

export function mediaPath(reportId: string, mediaId: string): string {
  return `${reportPath(reportId)}/media/${mediaId}`;
}

// The id can come from a link.
function reportPath(id: string): string {
  return `/v1/reports/${encodeURIComponent(id)}`;
}
