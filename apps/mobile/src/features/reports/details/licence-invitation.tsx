import type { ReactNode } from 'react';

export function LicenceInvitation(): ReactNode {
  return null;
}
