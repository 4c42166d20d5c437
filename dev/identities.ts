import { withCheckDigits } from '@tutanak/domain';
import type { Identity } from '../apps/server/src/auth/auth-provider.ts';

export interface TestIdentity extends Identity {
  /** What the sign-in page says about this person. */
  note: string;
}

/** Nobody real: the surnames mean "test", "example" and the like. */
export const IDENTITIES = {
  ayse: {
    fullName: 'Ayşe Deneme',
    nationalId: withCheckDigits('111111111'),
    note: 'two policies, one ends in 20 days',
  },
  burak: {
    fullName: 'Burak Örnek',
    nationalId: withCheckDigits('222222222'),
    note: 'one car, home and health',
  },
  cem: { fullName: 'Cem Poliçesiz', nationalId: withCheckDigits('333333333'), note: 'no policies' },
  deniz: {
    fullName: 'Deniz Sınama',
    nationalId: withCheckDigits('444444444'),
    note: 'two cars and a motorcycle, one car uninsured',
  },
} satisfies Record<string, TestIdentity>;
