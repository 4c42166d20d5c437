import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../session/use-session.ts';
import { stored } from '../../../storage/stored.ts';
import { AddressStep } from './address-step.tsx';
import { CodeStep } from './code-step.tsx';

const NOT_BEGUN = { address: '', codeSent: false };

export function EmailScreen(): ReactNode {
  const { storage } = useSession();
  // Stored, because Android may kill the app while its user fetches the code.
  const [progress] = useState(() => stored(storage, 'new-email', NOT_BEGUN));
  const { address, codeSent } = useStore(progress);

  return codeSent ? (
    <CodeStep
      address={address}
      onChangeAddress={() => progress.save({ address, codeSent: false })}
      onVerified={() => progress.save(NOT_BEGUN)}
    />
  ) : (
    <AddressStep
      typed={address}
      onType={(typed) => progress.save({ address: typed, codeSent: false })}
      onCodeSent={(sentTo) => progress.save({ address: sentTo, codeSent: true })}
    />
  );
}
