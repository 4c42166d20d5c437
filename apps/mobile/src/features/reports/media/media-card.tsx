import type { ReactNode } from 'react';

export function MediaCard(_props: { editable: boolean }): ReactNode {
  return null;
}
