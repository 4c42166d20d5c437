import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';

test('acceptance 12: confirming a deletion request signs the user out and sets deletionRequestedAt', async () => {
  await phone.signIn('ayse');

  await phone.tap('Profile');
  await phone.tap('Delete my data');
  await phone.tap('Request deletion');

  expect(await screen.findByText('Sign in with e-Government')).toBeOnTheScreen();
  expect(phone.device.questions).toMatchObject([{ title: 'Delete your data?' }]);
  const { account } = (await world.signIn('ayse')).session;
  expect(account.deletionRequestedAt).toEqual(expect.any(String));
});
