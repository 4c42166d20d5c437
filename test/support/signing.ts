import {
  maskId,
  signedVersionOf,
  type ReportContent,
  type Signature,
  type SignedVersionWrite,
} from '@tutanak/domain';
import { IDENTITIES } from '../../dev/identities.ts';
import { SECTION_A, SECTION_B } from './samples.ts';

/** A row of loops with a line under it. */
export function sampleSignature(loops: number): Signature {
  const scribble = Array.from({ length: 120 }, (_, step): [number, number] => {
    const angle = (step / 120) * loops * 2 * Math.PI;
    const x = 110 + step * 3 + 35 * Math.cos(angle);
    return [Math.round(x), Math.round(140 + (85 - step / 2) * Math.sin(angle))];
  });
  // prettier-ignore
  return [scribble, [[90, 250], [520, 215]]];
}

/** What Ayşe's phone sends once she and Burak have signed on it. */
export function sampleSignedVersion(
  report: ReportContent,
  guest: Partial<ReportContent['parties'][number]> = {},
): SignedVersionWrite {
  const { ayse, burak } = IDENTITIES;
  const parties: ReportContent['parties'] = [
    { role: 'A', fullName: ayse.fullName, maskedId: maskId(ayse.nationalId), section: SECTION_A },
    {
      role: 'B',
      fullName: burak.fullName,
      maskedId: maskId(burak.nationalId),
      section: SECTION_B,
      ...guest,
    },
  ];
  const signatures = { A: sampleSignature(4), B: sampleSignature(6) };
  const version = signedVersionOf({ ...report, parties }, signatures, new Date());
  return { ...version, nationalId: burak.nationalId };
}
