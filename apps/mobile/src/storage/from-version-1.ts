// These types name only what the migration reads. Today's types would change under it.

interface Content {
  id: string;
  scene: object;
  parties: { fullName: string; maskedId: string; section: object }[];
}

interface Report extends Content {
  version: number;
  invite: object | null;
  createdAt: string;
  signing: { content: Content } | null;
}

interface Document {
  server: Report;
  request: object | null;
  confirmed: Content | null;
  handover: { guestSigned: { content: Content } | null } | null;
  unsentSigning: { version: { content: Content } } | null;
}

interface ListEntry {
  version: number;
  unsent: boolean;
}

interface Queries {
  clientState: { queries: { queryKey: [string]; state: { data: unknown } }[] };
}

export function fromVersion1(key: string, value: unknown): unknown {
  if (key.startsWith('report/')) return migrateDocument(value as Document);
  if (key === 'report-index') return (value as ListEntry[]).map(migrateListEntry);
  if (key === 'queries') return migrateQueries(value as Queries);
  if (key === 'service-info') return { ...(value as object), stores: {} };
  return value;
}

function migrateDocument({ request, ...document }: Document): object {
  const { server, confirmed, handover, unsentSigning } = document;
  return {
    ...document,
    id: server.id,
    ending: request,
    server:
      server.version === 0
        ? { kind: 'none', draft: draftOf(server) }
        : { kind: 'held', report: migrateReport(server) },
    confirmed: confirmed && migrateContent(confirmed),
    handover: handover && {
      ...handover,
      guestSigned: handover.guestSigned && migrateSigned(handover.guestSigned),
    },
    unsentSigning: unsentSigning && {
      ...unsentSigning,
      version: migrateSigned(unsentSigning.version),
    },
  };
}

function draftOf({ scene, invite, createdAt, parties: [driver] }: Report): object {
  return {
    scene,
    invite,
    createdAt,
    driver: { fullName: driver?.fullName, maskedId: driver?.maskedId },
  };
}

function migrateReport(report: Report): object {
  return { ...migrateContent(report), signing: report.signing && migrateSigned(report.signing) };
}

function migrateSigned(signed: { content: Content }): object {
  return { ...signed, content: migrateContent(signed.content) };
}

function migrateContent(content: Content): object {
  return { ...content, format: 1 };
}

function migrateListEntry({ unsent, version, ...entry }: ListEntry): object {
  return { ...entry, version: version === 0 ? null : version, waiting: unsent };
}

function migrateQueries({ clientState }: Queries): object {
  return Object.fromEntries(
    clientState.queries.map(({ queryKey: [name], state }) => [name, state.data]),
  );
}
