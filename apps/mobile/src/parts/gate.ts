import type { ReactNode } from 'react';

/** What the navigator gives to something that stands before each screen. */
export interface GateProps {
  route: { name: string; params?: { reportId?: string } };
  children: ReactNode;
}
