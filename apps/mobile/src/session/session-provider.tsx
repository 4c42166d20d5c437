import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import type { Session } from './session.ts';
import { SessionContext } from './use-session.ts';

/** A query with `meta: { offline: true }` keeps its last answer through restarts and failures. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.offline === true && query.state.data !== undefined;
}

export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  const { get, set, remove } = session.storage;
  const [persister] = useState(() =>
    createAsyncStoragePersister({
      key: 'queries',
      storage: { getItem: get, setItem: set, removeItem: remove },
      throttleTime: 0,
    }),
  );
  return (
    <PersistQueryClientProvider
      client={session.queryClient}
      persistOptions={{ persister, maxAge: Infinity, dehydrateOptions: { shouldDehydrateQuery } }}
    >
      <SessionContext value={session}>{children}</SessionContext>
    </PersistQueryClientProvider>
  );
}
