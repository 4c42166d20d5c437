import { randomBytes, randomUUID } from 'node:crypto';
import {
  APP_VERSION_HEADER,
  makeJoinCode,
  OLDEST_APP_VERSION,
  partyOf,
  type DamageQuery,
  type ErrorBody,
  type NewSession,
  type PartySection,
  type ReportSummary,
  type ReportView,
  type Scene,
  type SignedVersionWrite,
  type Tokens,
} from '@tutanak/domain';
import type { KyInstance, Options } from 'ky';
import { sampleScene } from './samples.ts';

export const APP_HEADERS = { [APP_VERSION_HEADER]: OLDEST_APP_VERSION };

type Identified = { id: string };
type Revision = Pick<ReportView, 'id' | 'revision'>;

/** A signed-in user who speaks HTTP to the server. A refusal rejects with its status and body. */
export class Driver {
  readonly writerId = randomUUID();
  session: NewSession;
  #http: KyInstance;
  #seq = 0;

  constructor(http: KyInstance, session: NewSession) {
    this.#http = http;
    this.session = session;
  }

  /** The raw response. An access token that has expired is refreshed, as the app would. */
  async request(method: string, path: string, options: Options = {}) {
    const send = () => {
      const headers = { authorization: `Bearer ${this.session.accessToken}` };
      return this.#http.extend({ headers })(path, { method, ...options });
    };
    const response = await send();
    if (response.status !== 401) return response;

    const json = { refreshToken: this.session.refreshToken };
    const refreshed = await this.#http.post('/v1/auth/refresh', { json });
    if (!refreshed.ok) return response;
    this.session = { ...this.session, ...(await refreshed.json<Tokens>()) };
    return send();
  }

  async call<Answer = ReportView>(method: string, path: string, json?: unknown) {
    const response = await this.request(method, path, { json });
    if (response.ok) return (response.status === 204 ? undefined : await response.json()) as Answer;
    const body = await response.json<ErrorBody>();
    const error = new Error(`${method} ${path}: ${JSON.stringify(body)}`);
    throw Object.assign(error, body, { status: response.status });
  }

  async download(path: string) {
    const response = await this.request('GET', path);
    if (!response.ok) throw Object.assign(new Error(`GET ${path}`), { status: response.status });
    return Buffer.from(await response.arrayBuffer());
  }

  startReport({
    id = randomUUID() as string,
    joinCode = makeJoinCode(randomBytes),
    scene = {},
  } = {}) {
    return this.call('PUT', `/v1/reports/${id}`, {
      again: false,
      joinCode,
      scene: { ...sampleScene(), ...scene },
    });
  }

  read({ id }: Identified) {
    return this.call('GET', `/v1/reports/${id}`);
  }

  list() {
    return this.call<ReportSummary[]>('GET', '/v1/reports');
  }

  delete({ id }: Identified) {
    return this.call<void>('DELETE', `/v1/reports/${id}`);
  }

  typeCode(code: string) {
    return this.call('POST', '/v1/joins', { code, reportId: null });
  }

  scan({ id, invite }: Pick<ReportView, 'id' | 'invite'>) {
    return this.call('POST', '/v1/joins', { code: invite?.code, reportId: id });
  }

  async saveScene(report: Identified, change: Partial<Scene>) {
    const { scene } = await this.read(report);
    return this.write(report, 'scene', { ...scene, ...change });
  }

  async saveParty(report: Identified, change: Partial<PartySection>) {
    const current = await this.read(report);
    return this.write(report, 'party', { ...partyOf(current, current.myRole)?.section, ...change });
  }

  write({ id }: Identified, section: 'scene' | 'party', value: unknown, seq = ++this.#seq) {
    return this.call('PUT', `/v1/reports/${id}/${section}`, {
      writerId: this.writerId,
      seq,
      value,
    });
  }

  confirm({ id, revision }: Revision) {
    return this.call('POST', `/v1/reports/${id}/confirmation`, { revision });
  }

  submit({ id, revision }: Revision) {
    return this.call('POST', `/v1/reports/${id}/submission`, { revision });
  }

  renewInvite({ id }: Identified) {
    return this.call('POST', `/v1/reports/${id}/invite`);
  }

  /** As A, removes B. As B, leaves. */
  separate({ id }: Identified) {
    return this.call('POST', `/v1/reports/${id}/separation`);
  }

  withdraw({ id }: Identified) {
    return this.call('POST', `/v1/reports/${id}/withdrawal`);
  }

  correct({ id }: Identified) {
    return this.call('POST', `/v1/reports/${id}/correction`);
  }

  sign({ id }: Identified, version: SignedVersionWrite) {
    return this.call('PUT', `/v1/reports/${id}/signed-version`, version);
  }

  dispute({ id }: Identified) {
    return this.call('POST', `/v1/reports/${id}/dispute`);
  }

  queryPlate(inputValue = '34ABC12') {
    return this.call<DamageQuery>('POST', '/v1/damage-queries', { inputType: 'plate', inputValue });
  }

  queryChassis(inputValue: string) {
    return this.call<DamageQuery>('POST', '/v1/damage-queries', {
      inputType: 'chassis',
      inputValue,
    });
  }

  async saveQuery(plate?: string) {
    const { id } = await this.queryPlate(plate);
    return this.call<DamageQuery>('PUT', `/v1/damage-queries/${id}/saved`);
  }

  queryHistory() {
    return this.call<DamageQuery[]>('GET', '/v1/damage-queries');
  }
}
