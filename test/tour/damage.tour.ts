import { USED_CARS } from '../../dev/insurer/damage-records.ts';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';

async function query(phone, number) {
  await phone.restart();
  await phone.tap(t('home.damage'));
  await phone.type(t('damageQuery.field'), number);
  await phone.tap(t('damageQuery.run'));
}

async function photographAndSave(phone, name) {
  await phone.sees(t('damageResult.share'));
  await phone.photograph(name);
  await phone.keepSharedFile(t('damageResult.share'), `${name}.pdf`);
  await phone.tap(t('common.save'));
  await phone.sees(t('damageResult.savedNews'));
}

test('used cars, from the query to the history', async ({ newPhone }) => {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.tap(t('home.damage'));
  await ayse.photograph('damage-01-query');
  await ayse.tap(t('damageHistory.title'));
  await ayse.photograph('damage-02-history-empty');

  await query(ayse, USED_CARS.repaired.plate);
  await photographAndSave(ayse, 'damage-03-repaired');
  await ayse.type(
    t('damageResult.note'),
    '98.000 km, 1.150.000 ₺ istiyor. Cumartesi ekspertize gidecek.',
  );
  await ayse.photograph('damage-03-with-note');
  await query(ayse, USED_CARS.wrecked.chassis);
  await ayse.sees(t('damageQuery.isThisIt'));
  await ayse.photograph('damage-04-confirm');
  await ayse.tap(t('damageQuery.confirm'));
  await photographAndSave(ayse, 'damage-05-wrecked');
  await query(ayse, USED_CARS.clean.plate);
  await photographAndSave(ayse, 'damage-06-clean');
  await query(ayse, `Plaka: ${USED_CARS.justInsured.plate},`);
  await photographAndSave(ayse, 'damage-06-just-insured');
  await query(ayse, '16 klm 45');
  await photographAndSave(ayse, 'damage-07-unknown');

  await ayse.goOffline();
  await query(ayse, USED_CARS.clean.plate);
  await ayse.sees(t('failure.offline'));
  await ayse.photograph('damage-08-offline');
  await ayse.tap(t('damageHistory.title'));
  await ayse.sees(t('damageHistory.notRefreshed'));
  await ayse.photograph('damage-09-history-offline');
  await query(ayse, 'WVWZZZ6RZEY10000');
  await ayse.photograph('damage-10-too-short');
  await query(ayse, '1HGCM82603A004352');
  await ayse.photograph('damage-11-doubted');
});
