import { randomUUID } from 'node:crypto';
import { test } from '@tutanak/test/server-test';
import { completedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

const REPORT_ID = randomUUID();

test('a join link shows its code and where to get the app', async ({ world }) => {
  const page = await world.http.get(`/join/${REPORT_ID}/k7m2qx`).text();

  expect(page).toContain('<code>K7M2QX</code>');
  expect(page).toContain('https://play.google.com/store/apps/details?id=example.tutanak.app');
  expect(page).toContain(world.services.settings.phoneApp.appStoreUrl);
});

test('a claim link leads into the app', async ({ world }) => {
  const page = await world.http.get(`/claim/${REPORT_ID}`).text();

  expect(page).toContain(`href="tutanak://claim/${REPORT_ID}"`);
});

test('a claim page does not even tell whether its report exists', async ({ world }) => {
  const { report } = await completedReport(world);

  const real = await world.http.get(`/claim/${report.id}`).text();
  const madeUp = await world.http.get(`/claim/${REPORT_ID}`).text();

  expect(real).toBe(madeUp.replaceAll(REPORT_ID, report.id));
});

test('following a link to a store does not hand it the code', async ({ world }) => {
  const response = await world.http.get(`/join/${REPORT_ID}/K7M2QX`);

  expect(response.headers.get('referrer-policy')).toBe('no-referrer');
});

test.for([`/join/${REPORT_ID}/%3Cb%3E123`, '/claim/7d0c1a52'])(
  'the broken link %s says what to do',
  async (path, { world }) => {
    const response = await world.http.get(path);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('Scan the QR code again');
  },
);

test('iOS is told to open join and claim links in the app', async ({ world }) => {
  const { applinks } = await world.http.get('/.well-known/apple-app-site-association').json();

  expect(applinks.details).toEqual([
    {
      appIDs: ['DEVTEAM000.example.tutanak.app'],
      components: [{ '/': '/join/*' }, { '/': '/claim/*' }],
    },
  ]);
});

test('Android is told which app may open our links', async ({ world }) => {
  const [{ target }] = await world.http.get('/.well-known/assetlinks.json').json();

  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'example.tutanak.app',
    sha256_cert_fingerprints: world.services.settings.phoneApp.androidFingerprints,
  });
});

test.for(['/privacy', '/delete-account'])(
  '%s gives anyone the operator’s periods and address',
  async (path, { world }) => {
    const page = await world.http.get(path).text();

    expect(page).toContain('kept for 10 years');
    expect(page).toContain('after 14 days');
    expect(page).toContain(`mailto:${world.services.settings.support.email}`);
  },
);
