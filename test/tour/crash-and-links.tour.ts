import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';

const REPORT_ID = '7d0c1a52-6f0e-4c57-9d55-0b5e6a3f1c11';

test('the error screen', async ({ newPhone, world }) => {
  const report = await (await world.signIn('ayse')).startReport();
  const ayse = await newPhone();
  await ayse.page.route(`**/v1/reports/${report.id}`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { ...report, outcome: { kind: 'withdrawn', by: 'A' }, timeline: null },
    }),
  );
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}`);
  await ayse.sees(t('crash.title'));
  await ayse.photograph('crash');
  await ayse.tap(t('common.toHome'));
  await ayse.sees(t('home.newReport'));
});

test('links opened without the app', async ({ newPhone, world }) => {
  const visitor = await newPhone();
  await visitor.page.goto(`${world.url}/join/${REPORT_ID}/K7M2QX`);
  await visitor.photograph('link-join');
  await visitor.page.goto(`${world.url}/claim/${REPORT_ID}`);
  await visitor.photograph('link-claim');
  await visitor.page.goto(`${world.url}/claim/7d0c1a52`);
  await visitor.photograph('link-broken');
});
