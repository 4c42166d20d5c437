import type { InsurerPolicy } from '@tutanak/domain';

/** The id is the insurer's own, and may hold slashes. */
export function policyPath({ id }: InsurerPolicy): string {
  return `/policies/${encodeURIComponent(id)}`;
}
