import { screen } from '@testing-library/react-native';
import { phone } from '@tutanak/test/app';

test('acceptance 2: both policies are listed, and one shows "20 days to renewal"', async () => {
  await phone.signIn('ayse');

  await phone.tap('My policies');

  const listed = await screen.findAllByRole('button', { name: /Policy no\./ });
  expect(listed).toHaveLength(2);
  expect(listed[0]).toHaveTextContent(/20 days to renewal/);
});
