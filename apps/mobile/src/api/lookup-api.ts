import type {
  DamageQuery,
  DamageSubject,
  DecodedChassis,
  Language,
  Policy,
  PolicyList,
  ReminderChoice,
} from '@tutanak/domain';
import { SignedInClient, type Bytes } from './signed-in-client.ts';

/** Policies and damage queries. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Api` is inferred from it.
export function createLookupApi(client: SignedInClient) {
  return {
    listPolicies: (): Promise<PolicyList> => client.get('/v1/policies'),
    refreshPolicies: (): Promise<PolicyList> => client.send('POST', '/v1/policies/refresh'),
    chooseReminder: (choice: ReminderChoice): Promise<Policy> =>
      client.send('PUT', '/v1/policies/reminder', choice),

    decodeChassis: (chassis: string): Promise<DecodedChassis> =>
      client.send('POST', '/v1/chassis-decodings', { chassis }),
    runDamageQuery: (subject: DamageSubject): Promise<DamageQuery> =>
      client.send('POST', '/v1/damage-queries', subject),
    listDamageQueries: (): Promise<DamageQuery[]> => client.get('/v1/damage-queries'),
    listDamageQueryNotes: (): Promise<Record<string, string>> =>
      client.get('/v1/damage-query-notes'),
    readDamageQuery: (id: string): Promise<DamageQuery> => client.get(damageQueryPath(id)),
    saveDamageQuery: (id: string): Promise<DamageQuery> =>
      client.send('PUT', `${damageQueryPath(id)}/saved`),
    saveDamageQueryCopy: (sealedCopy: string): Promise<DamageQuery> =>
      client.send('POST', '/v1/damage-query-copies', { sealedCopy }),
    writeDamageQueryNote: (id: string, note: string): Promise<DamageQuery> =>
      client.send('PUT', `${damageQueryPath(id)}/note`, { note }),
    deleteDamageQuery: (id: string): Promise<null> => client.send('DELETE', damageQueryPath(id)),
    downloadDamagePdf: (id: string, language: Language): Promise<Bytes> =>
      client.download(`${damageQueryPath(id)}/pdf`, { searchParams: { language } }),
  };
}

// The id can come from a link.
function damageQueryPath(id: string): string {
  return `/v1/damage-queries/${encodeURIComponent(id)}`;
}
