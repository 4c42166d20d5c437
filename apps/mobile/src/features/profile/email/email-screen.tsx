import { EMAIL_CODE, instantAfter, MINUTE, type Instant } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../session/use-session.ts';
import { stored } from '../../../storage/stored.ts';
import { AddressStep } from './address-step.tsx';
import { CodeStep } from './code-step.tsx';

interface Progress {
  address: string;
  codeSentAt: Instant | null;
}

const NOT_BEGUN: Progress = { address: '', codeSentAt: null };

export function EmailScreen(): ReactNode {
  const { storage, clock } = useSession();
  // Stored, because Android may kill the app while its user fetches the code.
  const [progress] = useState(() => stored(storage, 'new-email', NOT_BEGUN));
  const [openedAt] = useState(clock.now);
  const { address, codeSentAt } = useStore(progress);
  const codeIsLive =
    codeSentAt !== null &&
    instantAfter(codeSentAt, EMAIL_CODE.minutes * MINUTE) > openedAt.toISOString();

  return codeIsLive ? (
    <CodeStep
      address={address}
      onChangeAddress={() => progress.save({ address, codeSentAt: null })}
      onVerified={() => progress.save(NOT_BEGUN)}
    />
  ) : (
    <AddressStep
      typed={address}
      onType={(typed) => progress.save({ address: typed, codeSentAt: null })}
      onCodeSent={(sentTo) =>
        progress.save({ address: sentTo, codeSentAt: clock.now().toISOString() })
      }
    />
  );
}
