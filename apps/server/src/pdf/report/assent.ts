import {
  formatInstant,
  isSameName,
  signatureDrawing,
  type Bilingual,
  type Party,
  type Role,
  type Signature,
  type SignedVersion,
} from '@tutanak/domain';
import { box, row, stack, type Block } from '../blocks.ts';
import { picture } from '../drawing.ts';
import { entry, field, GAP, heading, INSET, ruled } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual } from '../text.ts';
import { driverBand } from './role-band.ts';
import type { PrintedParty } from './sides.ts';

const MEANING = {
  tr: 'Sürücüler yalnızca beyanlarının doğru kaydedildiğini teyit eder. Bu, kusurun kabulü anlamına gelmez.',
  en: 'The drivers attest only that the record is accurate as to what each stated. It is not an admission of fault.',
};
const VERIFIED = { tr: 'e-Devlet girişiyle doğrulandı', en: 'Verified by e-Government sign-in' };
const NOT_VERIFIED = { tr: 'Doğrulanmadı', en: 'Not verified' };
const NOT_CONFIRMED = { tr: 'Onaylamadı', en: 'Has not confirmed' };

export function confirmations(parties: Party[]): Block {
  const columns = parties.map((party) => {
    const { confirmedAt } = party;
    const time = confirmedAt
      ? entry(formatInstant(confirmedAt), TYPE.strong)
      : bilingual(NOT_CONFIRMED, TYPE.strong);
    return attester(party, party.verified, field({ tr: 'Onay zamanı', en: 'Confirmed at' }, time));
  });
  return assent({ tr: 'Onaylar', en: 'Confirmations' }, columns);
}

export function signatures(version: SignedVersion, signedInName: string): Block {
  const time = entry(formatInstant(version.signedAt), TYPE.strong);
  const signed = (role: Role): Block =>
    stack([
      ruled(box(mark(version.signatures[role]), { padding: [0, 40] })),
      field({ tr: 'İmza zamanı', en: 'Signed at' }, time),
    ]);
  // Both signed on A's phone, where only A was signed in. The name is as that phone gave it.
  const columns = version.content.parties.map((party) =>
    attester(
      party,
      party.role === 'A' && isSameName(party.fullName, signedInName),
      signed(party.role),
    ),
  );
  return assent({ tr: 'İmzalar', en: 'Signatures' }, columns);
}

function mark(signature: Signature): Block {
  if (Array.isArray(signature)) return picture(signatureDrawing(signature));
  const how = bilingual(
    { tr: 'Adını yazarak imzaladı', en: 'Signed by typing their name' },
    TYPE.small,
  );
  return box(stack([entry(signature.typedName, TYPE.title), how], 2), { padding: [24, 0] });
}

function assent(title: Bilingual, columns: Block[]): Block {
  const meaning = box(bilingual(MEANING, TYPE.small), { padding: [3, INSET] });
  return stack([heading(title), row(columns, { gap: GAP }), meaning]);
}

function attester({ role, fullName }: PrintedParty, verified: boolean, proof: Block): Block {
  const identity = bilingual(verified ? VERIFIED : NOT_VERIFIED, TYPE.small);
  return stack([
    driverBand(role, fullName),
    proof,
    field({ tr: 'Kimlik', en: 'Identity' }, identity),
  ]);
}
