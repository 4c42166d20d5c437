import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Session } from './session.ts';
import { SessionContext } from './use-session.ts';

export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  return (
    <QueryClientProvider client={session.queryClient}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
