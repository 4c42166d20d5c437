import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, DAY, formatDay, hourInIstanbul } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { driverWithPolicies } from '@tutanak/test/stages';

const scheduled = (reminders) =>
  waitFor(() => expect(phone.device.notifications.scheduled.renewal).toMatchObject(reminders));

const thirtyDaysBefore = (endDate) => hourInIstanbul(addDays(endDate, -30), 10);

/** Ayşe turned a reminder on elsewhere, and has now signed in on this phone. */
async function restoredReminder() {
  const ayse = await driverWithPolicies(world);
  await ayse.remind(ayse.comprehensive);
  await phone.signIn('ayse');
  await scheduled([{ id: ayse.comprehensive.id }]);
  return ayse;
}

test('the switch schedules a notification for 30 days before the end', async () => {
  const { comprehensive } = await driverWithPolicies(world);
  await phone.signIn('ayse', `/policies/${comprehensive.id}`);

  await phone.tap('Renewal reminder', 'switch');

  await scheduled([
    {
      at: thirtyDaysBefore(comprehensive.endDate),
      body: `Comprehensive · 34 DNM 101\nEnds on ${formatDay(comprehensive.endDate)}`,
    },
  ]);
});

test('a new phone restores the reminder', async () => {
  const { comprehensive } = await restoredReminder();

  await scheduled([{ at: thirtyDaysBefore(comprehensive.endDate) }]);
});

test('turning the switch off cancels the notification', async () => {
  const { comprehensive } = await restoredReminder();
  await phone.restart(`/policies/${comprehensive.id}`);

  await phone.tap('Renewal reminder', 'switch');

  await scheduled([]);
});

test('the notification follows a changed end date', async () => {
  const ayse = await restoredReminder();
  const endDate = addDays(ayse.comprehensive.endDate, -60);
  ayse.insurerAnswers([{ ...ayse.comprehensive, endDate }]);

  await phone.tap('My policies');
  await phone.tap('Refresh');

  await scheduled([{ at: thirtyDaysBefore(endDate) }]);
});

test('opening the app with no signal never cancels the notification', async () => {
  await restoredReminder();
  const replaceReminders = jest.spyOn(phone.device.notifications, 'replaceReminders');
  phone.device.goOffline();

  await phone.restart('/policies');

  await screen.findByText(/could not be updated/);
  expect(replaceReminders).not.toHaveBeenCalledWith('renewal', []);
});

test('signing out cancels the notification', async () => {
  await restoredReminder();

  await act(() => phone.runtime.auth.signOut());

  await scheduled([]);
});

test('a reminder is scheduled after an ended sign-in was renewed', async () => {
  await phone.signIn('ayse');
  world.passTime(181 * DAY);
  phone.device.goOnline();
  await phone.tap(/Sign in again/);
  await phone.tap('Sign in with e-Government');

  await phone.tap('My policies');
  await phone.tap(/700100101/);
  await phone.tap('Renewal reminder', 'switch');

  await scheduled([{ id: 'P-700100101' }]);
});

test('tapping the notification opens the policy, whatever its id looks like', async () => {
  const ayse = await driverWithPolicies(world);
  const policy = { ...ayse.comprehensive, id: '007/KASKO 2026#1?ş' };
  ayse.insurerAnswers([policy]);
  await ayse.refresh();
  await ayse.remind(policy);
  await phone.signIn('ayse');
  await scheduled([{ id: policy.id }]);

  const { notifications } = phone.device;
  await act(() => notifications.tap(notifications.scheduled.renewal[0].path));

  expect(await screen.findByText(policy.policyNo)).toBeOnTheScreen();
});

test('denied notifications show a hint that leads to the settings', async () => {
  phone.device.notifications.answer = 'denied';
  await phone.signIn('ayse', '/policies/P-700100101');

  await phone.tap('Renewal reminder', 'switch');
  await phone.tap('Notifications are off');

  expect(phone.device.handedOut).toEqual(['settings']);
});

test('allowing notifications in the settings schedules what was waiting', async () => {
  const ayse = await driverWithPolicies(world);
  const { remindAt } = await ayse.remind(ayse.traffic);
  phone.device.notifications.status = 'denied';
  await phone.signIn('ayse', `/policies/${ayse.traffic.id}`);
  await screen.findByText(/Notifications are off/);

  phone.device.notifications.status = 'granted';
  phone.device.goOnline();

  await scheduled([{ at: remindAt }]);
});

test('with no signal the switch moves back and says why', async () => {
  await phone.signIn('ayse', '/policies/P-700100101');
  await screen.findByText('700100101');
  phone.device.goOffline();

  await phone.tap('Renewal reminder', 'switch');

  await screen.findByText(/No connection/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});
