import type { InsurerPolicy, Policy, PolicyList } from '@tutanak/domain';
import { IDENTITIES } from '../../dev/identities.ts';
import { uploadMedia, type SampleFile } from './media.ts';
import { sampleSignedVersion, SECTION_A, SECTION_B } from './samples.ts';
import type { World } from './world.ts';

// Each stage takes Ayşe (A) and Burak (B) one step further through a report, over HTTP.

export async function draftReport(world: World) {
  const driverA = await world.signIn('ayse');
  const driverB = await world.signIn('burak');
  return { driverA, driverB, report: await driverA.startReport() };
}

export async function joinedReport(world: World) {
  const stage = await draftReport(world);
  return { ...stage, report: await stage.driverB.scan(stage.report) };
}

export async function completedReport(world: World) {
  const stage = await joinedReport(world);
  await stage.driverB.saveParty(stage.report, SECTION_B);
  return { ...stage, report: await stage.driverA.saveParty(stage.report, SECTION_A) };
}

export async function confirmedReport(world: World) {
  const stage = await completedReport(world);
  await stage.driverB.confirm(stage.report);
  return { ...stage, report: await stage.driverA.confirm(stage.report) };
}

export async function submittedReport(world: World) {
  const stage = await confirmedReport(world);
  await stage.driverA.submit(stage.report);
  await world.runDueWork();
  return { ...stage, report: await stage.driverA.read(stage.report) };
}

export async function rejectedReport(world: World) {
  const stage = await submittedReport(world);
  await world.sendVerdict(stage.report, { status: 'rejected', reason: 'Poliçe numarası hatalı.' });
  return { ...stage, report: await stage.driverA.read(stage.report) };
}

/** Both have signed on Ayşe's phone. It waits for delivery. */
export async function signedReport(world: World) {
  const stage = await draftReport(world);
  const signedVersion = sampleSignedVersion(await stage.driverA.saveParty(stage.report, SECTION_A));
  return { ...stage, signedVersion, report: await stage.driverA.sign(stage.report, signedVersion) };
}

/** The signed version names a photo that Ayşe's phone has not uploaded yet. */
export async function signedAheadOf(world: World, photo: SampleFile) {
  const stage = await draftReport(world);
  const media = [{ ...photo.declaration, id: photo.id, role: 'A' as const }];
  const signedVersion = sampleSignedVersion({ ...stage.report, media });
  return { ...stage, report: await stage.driverA.sign(stage.report, signedVersion) };
}

/**
 * Ayşe over HTTP, with her two policies in the server's cache. The traffic one ends in 20 days.
 * From here on the insurer's answer stays as it is, whatever the clock says, until a test changes it.
 */
export async function driverWithPolicies(world: World) {
  const { insurer } = world.services;
  const driver = await world.signIn('ayse');
  const [traffic, comprehensive] = await insurer.fetchPolicies(IDENTITIES.ayse.nationalId);

  const stage = {
    driver,
    traffic,
    comprehensive,
    insurerAnswers(policies: InsurerPolicy[]) {
      insurer.fetchPolicies = async () => policies;
    },
    insurerFails() {
      insurer.fetchPolicies = () => Promise.reject(new Error('The insurer is down.'));
    },
    list: () => driver.call<PolicyList>('GET', '/v1/policies'),
    refresh: () => driver.call<PolicyList>('POST', '/v1/policies/refresh'),
    remind: ({ id }: InsurerPolicy, remindRenewal = true) =>
      driver.call<Policy>('PUT', '/v1/policies/reminder', { policyId: id, remindRenewal }),
  };
  stage.insurerAnswers([traffic, comprehensive]);
  return { ...stage, cached: await stage.list() };
}

/** Both have confirmed a report that has this file of Ayşe's, and she has submitted it. */
export async function submittingReport(world: World, file?: SampleFile) {
  const stage = await completedReport(world);
  const { driverA, driverB } = stage;
  const whole = file ? await uploadMedia(driverA, stage.report, file) : stage.report;
  await driverB.confirm(whole);
  return { ...stage, report: await driverA.submit(await driverA.confirm(whole)) };
}
