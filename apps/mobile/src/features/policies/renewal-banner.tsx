import type { ReactNode } from 'react';

export function RenewalBanner(): ReactNode {
  return null;
}
