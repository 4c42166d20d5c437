import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { USED_CARS } from '../../../../../../dev/insurer/damage-records.ts';

async function query(number) {
  await phone.signIn('ayse', '/damage');
  await phone.fill('Plate or chassis number', number);
  await phone.tap('Query');
}

test('a chassis number is queried once its vehicle is confirmed', async () => {
  await query(USED_CARS.wrecked.chassis);
  await screen.findByText('Megane');
  expect(phone.device.requests).not.toContain('POST /v1/damage-queries');

  await phone.tap('Yes, query it');

  expect(await screen.findByText('Heavy damage on record')).toBeOnTheScreen();
});

test('a chassis number of an unknown maker needs no confirmation', async () => {
  await query('8ZZAB12C3DE100014');

  expect(await screen.findByText('No insurance on record')).toBeOnTheScreen();
});

test('a doubted check digit can be overruled', async () => {
  await query('1HGCM82603A004352');
  await screen.findByText(/does not match its check digit/);

  await phone.tap('The number is right');

  expect(await screen.findByText('Honda')).toBeOnTheScreen();
});

test('a clean car comes with a word on unclaimed repairs', async () => {
  await query(USED_CARS.clean.plate);

  expect(await screen.findByText('No damage records found')).toBeOnTheScreen();
  expect(screen.getByText('Repairs that nobody claimed for leave no record.')).toBeOnTheScreen();
});

test('an insurer failure does not look like a clean car', async () => {
  world.services.insurer.fetchDamage = () => Promise.reject(new Error('down'));

  await query(USED_CARS.clean.plate);

  expect(await screen.findByText(/The insurer cannot be reached/)).toBeOnTheScreen();
  expect(screen.queryByText('No damage records found')).not.toBeOnTheScreen();
});

test('"No connection" goes when the connection is back', async () => {
  await phone.signIn('ayse', '/damage');
  phone.device.goOffline();
  await phone.fill('Plate or chassis number', USED_CARS.clean.plate);
  await phone.tap('Query');
  await screen.findByText(/No connection/);

  phone.device.goOnline();

  await waitFor(() => expect(screen.queryByText(/No connection/)).not.toBeOnTheScreen());
});
