import type { SampleFile } from './media.ts';
import { SECTION_A, SECTION_B } from './samples.ts';
import { sampleSignedVersion } from './signing.ts';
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

/** Both have signed on Ayşe's phone. Burak has not claimed it yet. */
export async function signedReport(world: World) {
  const stage = await draftReport(world);
  const signedVersion = sampleSignedVersion(await stage.driverA.saveParty(stage.report, SECTION_A));
  return { ...stage, signedVersion, report: await stage.driverA.sign(stage.report, signedVersion) };
}

/** The signed version names a photo that Ayşe's phone has not declared yet. */
export async function signedAheadOf(world: World, photo: SampleFile) {
  const stage = await draftReport(world);
  const media = [{ ...photo.declaration, id: photo.id, role: 'A' as const }];
  const signedVersion = sampleSignedVersion({ ...stage.report, media });
  return { ...stage, report: await stage.driverA.sign(stage.report, signedVersion) };
}
