import type { ReportSummary } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { Inline, Plate, RoleBadge } from '../../ui/index.ts';

export function Vehicles({ vehicles }: Pick<ReportSummary, 'vehicles'>): ReactNode {
  return (
    <Inline wrap>
      {vehicles
        .filter(({ plate }) => plate !== '')
        .map(({ role, plate, foreignPlate }) => (
          <Inline key={role} gap="xs">
            <RoleBadge role={role} />
            <Plate plate={plate} foreign={foreignPlate} />
          </Inline>
        ))}
    </Inline>
  );
}
