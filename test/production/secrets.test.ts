import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sampleSignedVersion } from '@tutanak/test/samples';
import { expect } from 'vitest';
import { IDENTITIES } from '../../dev/identities.ts';
import { declareMedia, putChunk, samplePhoto } from '../support/media.ts';
import { confirmedReport } from '../support/stages.ts';
import { PATIENTLY, test } from './deployment.ts';

const NATIONAL_IDS = [IDENTITIES.ayse.nationalId, IDENTITIES.burak.nationalId];

async function everythingIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((file) => join(file.parentPath, file.name));
  return (await Promise.all(paths.map((path) => readFile(path, 'latin1')))).join('\n');
}

function foundIn(text, secrets) {
  return secrets.filter((secret) => text.includes(secret));
}

/** Passes every kind of secret through the server, and gives them all. */
async function useEverySecret(deployment) {
  const { env, http, insurer } = deployment;
  const { driverA, report } = await confirmedReport(deployment);
  await driverA.call('GET', '/v1/policies');
  await driverA.submit(report);
  await expect.poll(() => driverA.read(report), PATIENTLY).toMatchObject({ state: 'submitted' });

  // A second report: its join link is opened, it gets a photo, and B signs on A's phone.
  const draft = await driverA.startReport();
  const joinLink = `${env.PUBLIC_URL}/join/${draft.id}/${draft.invite.code}`;
  await http.get(joinLink);
  await http.get(`${joinLink}/mistyped`);
  const photo = await samplePhoto();
  const { upload } = await declareMedia(driverA, draft, photo);
  await putChunk(upload.url, photo);
  const signed = sampleSignedVersion(await driverA.read(draft));
  await driverA.call('PUT', `/v1/reports/${draft.id}/signed-version`, signed);

  // Then things go wrong, and each error quotes all that it knows.
  insurer.answerWith((reply, request) => reply.status(500).send(request.headers));
  await (await deployment.signIn('burak')).request('GET', '/v1/policies');
  const quoted = [...NATIONAL_IDS, ...deployment.signInSecrets, joinLink, upload.url].join(' ');
  await driverA.call('POST', '/v1/crashes', {
    name: 'Error',
    message: [NATIONAL_IDS, driverA.session.accessToken, joinLink, upload.url].join(' '),
    stack: `Error\n    at ${quoted} (main.jsbundle:1:1)`,
    release: '1.0.0 ios',
    occurredAt: new Date().toISOString(),
  });

  const uploadSignature = new URL(upload.url).searchParams.get('signature');
  const secrets = [...NATIONAL_IDS, ...deployment.signInSecrets, uploadSignature, insurer.apiKey];
  return { report, secrets, personal: [...secrets, draft.invite.code, 'Deneme'] };
}

test('no identity number or token reaches the disk', async ({ deployment }) => {
  const { report, secrets } = await useEverySecret(deployment);

  // Read while the server runs, since stopping folds the write-ahead log away.
  const disk = await everythingIn(deployment.env.DATA_DIR);

  expect(foundIn(disk, [report.id, ...secrets])).toEqual([report.id]);
});

test('nothing personal reaches the log', async ({ deployment }) => {
  const { personal } = await useEverySecret(deployment);

  await deployment.server.stop();

  expect(foundIn(deployment.server.output(), ['the app crashed', ...personal])).toEqual([
    'the app crashed',
  ]);
});

test('nothing personal reaches Raygun', async ({ deployment }) => {
  const { personal } = await useEverySecret(deployment);

  await deployment.server.stop();

  expect(foundIn(JSON.stringify(deployment.raygun.entries), ['jsbundle', ...personal])).toEqual([
    'jsbundle',
  ]);
});
