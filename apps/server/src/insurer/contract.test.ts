import { dayInIstanbul } from '@tutanak/domain';
import { SECTION_A } from '@tutanak/test/samples';
import { test as serverTest } from '@tutanak/test/server-test';
import { describe, expect } from 'vitest';
import { IDENTITIES } from '../../../../dev/identities.ts';
import { sampleDamageRecord } from '../../../../dev/insurer/damage-records.ts';
import { UNKNOWN_POLICY_NO } from '../../../../dev/insurer/fake-insurer.ts';
import { samplePolicies } from '../../../../dev/insurer/policies.ts';

function submissionWith(section) {
  return {
    report: {
      reportId: '7d0c1a52-6f0e-4c57-9d55-0b5e6a3f1c11',
      fingerprint: 'ab12',
      parties: [{ role: 'A', nationalId: IDENTITIES.ayse.nationalId, section }],
    },
    pdf: Buffer.from('%PDF-1.3'),
    files: [],
  };
}

describe.for([
  ['the fake insurer', 'fake'],
  ['the HTTP client', 'client'],
])('%s', ([, side]) => {
  const test = serverTest.extend({
    insurer: ({ insurerPeer }, provide) => provide(insurerPeer[side]),
  });

  test.for(['ayse', 'burak', 'deniz'])('gives the policies of %s', async (name, { insurer }) => {
    const { nationalId } = IDENTITIES[name];

    expect(await insurer.fetchPolicies(nationalId)).toEqual(
      samplePolicies(nationalId, dayInIstanbul(new Date())),
    );
  });

  test('gives an empty list for a person without policies', async ({ insurer }) => {
    expect(await insurer.fetchPolicies(IDENTITIES.cem.nationalId)).toEqual([]);
  });

  test('gives a vehicle’s damage record', async ({ insurer }) => {
    const subject = { inputType: 'plate', inputValue: '34ABC12' };

    expect(await insurer.fetchDamage(subject)).toEqual(
      sampleDamageRecord(subject, dayInIstanbul(new Date())),
    );
  });

  test('gives an empty record for an unknown vehicle', async ({ insurer }) => {
    const subject = { inputType: 'chassis', inputValue: 'ZZZ00000000000000' };

    expect(await insurer.fetchDamage(subject)).toMatchObject({ events: [], replacedParts: [] });
  });

  test('delivers a report unchanged', async ({ insurer, insurerPeer }) => {
    const submission = submissionWith(SECTION_A);

    expect(await insurer.submitReport(submission)).toMatchObject({ kind: 'received' });
    expect([...insurerPeer.fake.submissions.values()]).toEqual([
      { ...submission.report, pdf: submission.pdf },
    ]);
  });

  test('answers a repeated report with its first reference', async ({ insurer, insurerPeer }) => {
    const { insurerRef } = await insurer.submitReport(submissionWith(SECTION_A));

    expect(await insurer.submitReport(submissionWith(SECTION_A))).toMatchObject({ insurerRef });
    expect(insurerPeer.fake.submissions.size).toBe(1);
  });

  test('gives the reason for a permanent refusal', async ({ insurer }) => {
    const submission = submissionWith({ ...SECTION_A, policyNo: UNKNOWN_POLICY_NO });

    expect(await insurer.submitReport(submission)).toEqual({
      kind: 'refused',
      reason: 'Poliçe bulunamadı.',
    });
  });
});
