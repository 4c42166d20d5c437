// These types name only what the migration reads. Today's types would change under it.

interface Content {
  id: string;
  scene: object;
  parties: { fullName: string; maskedId: string; section: object }[];
}

interface Report extends Content {
  version: number;
  invite: { code: string } | null;
  createdAt: string;
  signing: { content: Content; claimable: boolean } | null;
}

interface Document {
  server: Report;
  request: object | null;
  unsent: Record<'scene' | 'party', { value: object } | null>;
  confirmed: Content | null;
  halfTyped: object;
  handover: {
    holder: 'A' | 'B';
    guest: { section: object };
    setAside: object;
    guestSigned: { content: Content } | null;
  } | null;
  unsentSigning: { version: { content: Content }; claimable: boolean } | null;
}

interface ListEntry {
  version: number;
  unsent: boolean;
}

interface Queries {
  clientState: { queries: { queryKey: [string]; state: { data: unknown } }[] };
}

interface SavedDetails {
  details: { driver: object; vehicles: object[] };
  unsent: boolean;
}

const NEW_IN_SCENE = { district: '', province: '', road: null, aloneBecause: null };
const NEW_IN_VEHICLE = { vehicleKind: null, trailerPlate: '' };
const NEW_IN_SECTION = {
  ...NEW_IN_VEHICLE,
  scenarioAnswer: null,
  drafted: { circumstances: [], damageZones: [], impactPoint: null },
  language: null,
};

export function fromVersion1(key: string, value: unknown): unknown {
  if (key.startsWith('report/')) return migrateDocument(value as Document);
  if (key === 'report-index') return (value as ListEntry[]).map(migrateListEntry);
  if (key === 'start-form') return migrateStartForm(value as { scene: object });
  if (key === 'saved-details') return migrateSavedDetails(value as SavedDetails);
  if (key === 'damage-history') return migrateDamageHistory(value as { queries: object[] });
  // These two had no time, and so never lapsed.
  if (key === 'opened-link') return null;
  if (key === 'new-email')
    return { address: (value as { address: string }).address, codeSentAt: null };
  // A claim had no code. Its report now shows in the list by itself.
  if (
    key === 'join-attempt' &&
    (value as { request?: { code: string | null } }).request?.code === null
  )
    return null;
  if (key === 'queries') return migrateQueries(value as Queries);
  if (key === 'service-info') return { ...(value as object), stores: {} };
  return value;
}

function migrateDocument({ request, handover, unsentSigning, ...document }: Document): object {
  const { server, confirmed } = document;
  const { scene, party } = document.unsent;
  return {
    ...document,
    ...migrateOnePhone({ handover, unsentSigning, halfTyped: document.halfTyped }),
    joinCode: server.invite?.code ?? null,
    news: [],
    id: server.id,
    ending: request,
    unsent: {
      scene: scene && { ...scene, value: { ...scene.value, ...NEW_IN_SCENE } },
      party: party && { ...party, value: { ...party.value, ...NEW_IN_SECTION } },
    },
    server:
      server.version === 0
        ? { kind: 'none', draft: draftOf(server) }
        : { kind: 'held', report: migrateReport(server) },
    confirmed: confirmed && migrateContent(confirmed),
  };
}

/** Version 1 kept the holder's half-typed text in `halfTyped`, and the other's in `setAside`. */
function migrateOnePhone({
  handover,
  unsentSigning,
  halfTyped,
}: Pick<Document, 'handover' | 'unsentSigning' | 'halfTyped'>): object {
  if (unsentSigning) {
    const version = {
      ...migrateSigned(unsentSigning.version),
      guestIdKind: idKindOf(unsentSigning),
    };
    return { onePhone: { stage: 'signed', version } };
  }
  if (!handover) return { onePhone: { stage: 'off' } };

  const { holder, setAside, guestSigned } = handover;
  const [ofOwner, ofGuest] = holder === 'A' ? [halfTyped, setAside] : [setAside, halfTyped];
  const guest = {
    ...migrateParty(handover.guest),
    halfTyped: ofGuest,
    signed: guestSigned && migrateSigned(guestSigned),
  };
  return {
    halfTyped: ofOwner,
    onePhone: { stage: holder === 'A' ? 'with_owner' : 'with_guest', guest },
  };
}

function idKindOf({ claimable }: { claimable: boolean }): string {
  return claimable ? 'national_id' : 'passport';
}

function draftOf({ scene, invite, createdAt, parties: [driver] }: Report): object {
  return {
    scene: { ...scene, ...NEW_IN_SCENE },
    invite,
    createdAt,
    suggestedTime: null,
    clockOffset: 0,
    isSignedOut: false,
    driver: { fullName: driver?.fullName, maskedId: driver?.maskedId },
  };
}

function migrateReport(report: Report): object {
  return {
    ...migrateContent(report),
    lostVersions: [],
    formerDriver: null,
    signing: report.signing && migrateSigning(report.signing),
  };
}

function migrateSigning({ claimable, ...signing }: NonNullable<Report['signing']>): object {
  return { ...migrateSigned(signing), guestIdKind: idKindOf({ claimable }), notes: [] };
}

function migrateSigned(signed: { content: Content }): object {
  return { ...signed, content: migrateContent(signed.content) };
}

function migrateContent(content: Content): object {
  return {
    ...content,
    format: 1,
    scene: { ...content.scene, ...NEW_IN_SCENE },
    parties: content.parties.map(migrateParty),
  };
}

function migrateParty(party: { section: object }): object {
  return { ...party, section: { ...party.section, ...NEW_IN_SECTION } };
}

function migrateDamageHistory(history: { queries: object[] }): object {
  return { ...history, queries: history.queries.map((query) => ({ ...query, note: '' })) };
}

function migrateStartForm(form: { scene: object }): object {
  return { ...form, scene: { ...form.scene, ...NEW_IN_SCENE } };
}

function migrateSavedDetails({ details, unsent }: SavedDetails): object {
  const vehicles = details.vehicles.map((vehicle) => ({ ...vehicle, ...NEW_IN_VEHICLE }));
  return {
    details: { ...details, vehicles },
    unsent: unsent ? { ...details, vehicles, removedPlates: [] } : null,
  };
}

function migrateListEntry({ unsent, version, ...entry }: ListEntry): object {
  return {
    ...entry,
    version: version === 0 ? null : version,
    waiting: unsent,
    news: [],
    isOwnRecord: false,
  };
}

function migrateQueries({ clientState }: Queries): object {
  return Object.fromEntries(
    clientState.queries.map(({ queryKey: [name], state }) => [name, state.data]),
  );
}
