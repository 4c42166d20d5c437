import { fireEvent, screen } from '@testing-library/react-native';
import { driverDetailsOf, vehicleDetailsOf } from '@tutanak/domain';
import { SECTION_A } from '@tutanak/test/samples';
import { phone, world } from '../app/index.ts';
import { giveHistory, HEAVY_USER } from '../support/heavy-user.ts';

const PLACE = { step: 'scene', way: 'by a link', label: 'Place of the accident' };
const FIELDS = [
  { step: 'details', way: 'by a link', label: 'Model' },
  {
    step: '',
    way: 'through the steps',
    section: { ...driverDetailsOf(SECTION_A), ...vehicleDetailsOf(SECTION_A) },
    taps: ['Take the photos', 'Continue', 'On their own phone', 'Continue', 'Something else'],
    label: 'Statement',
  },
  {
    step: 'review',
    way: 'from Review',
    section: SECTION_A,
    taps: ['Change: Circumstances'],
    label: 'Statement',
  },
  PLACE,
];
const BETWEEN_KEYSTROKES_MS = 300;

/** Leaves the phone on Home, holding the list of reports and the policies. */
async function signInAsHeavyUser() {
  const driver = await giveHistory(world, HEAVY_USER);
  await phone.signIn('ayse');
  await screen.findAllByText(/Caddebostan/);
  await screen.findByText(/20 days/);
  return driver;
}

/** The first letter is already typed, since that one rightly marks the report as unsent. */
async function startTyping({ step, label, taps = [], section = {} }) {
  const driver = await signInAsHeavyUser();
  const draft = await driver.saveParty(await driver.startReport(), section);
  await phone.restart(`/reports/${draft.id}/${step}`);
  for (const name of taps) await phone.tap(name);
  const field = await screen.findByLabelText(label);

  // What opening the screen has asked for is let finish, so that it is not counted.
  const { syncLoop, queryClient } = phone.runtime.auth.session.getState();
  syncLoop.stop();
  await Promise.all([syncLoop.run(), queryClient.refetchQueries()]);
  await fireEvent.changeText(field, 'K');
  return field;
}

/** The test moves the clock, so a slow machine makes no pause in the typing. */
async function typeOn(field) {
  jest.useFakeTimers();
  phone.runtime.auth.session.getState().syncLoop.start();
  for (const letter of 'adıköy sahil') {
    await fireEvent.changeText(field, field.props.value + letter);
    await jest.advanceTimersByTimeAsync(BETWEEN_KEYSTROKES_MS);
  }
  jest.useRealTimers();
}

/** A view that is rendered again is given a new props object. */
function propsOfEveryView() {
  return screen.container.queryAll(() => true).map((view) => view.props);
}

function keysIn(storageSpy) {
  return storageSpy.mock.calls.map(([key]) => key);
}

test('with no connection Home shows the latest reports and the next renewal', async () => {
  await signInAsHeavyUser();
  phone.device.goOffline();

  await phone.restart();

  expect(await screen.findAllByText(/Caddebostan/)).toHaveLength(3);
  expect(await screen.findByText(/20 days/)).toBeOnTheScreen();
});

test('Home reads the index of reports, and none of the reports', async () => {
  await signInAsHeavyUser();
  const reads = jest.spyOn(phone.device.storage, 'get');

  await phone.restart();
  await screen.findAllByText(/Caddebostan/);

  expect(keysIn(reads).filter((key) => key.includes('/report/'))).toEqual([]);
});

test('with no connection My reports shows a place that was typed just before the app was killed', async () => {
  const field = await startTyping(PLACE);
  phone.device.goOffline();
  await typeOn(field);

  await phone.restart('/reports');

  expect(await screen.findByText(/Kadıköy sahil/)).toBeOnTheScreen();
});

describe.each(FIELDS)('typing in $label, reached $way,', (where) => {
  test('renders that field alone', async () => {
    const field = await startTyping(where);
    const before = new Set(propsOfEveryView());

    await typeOn(field);

    const rendered = propsOfEveryView().filter((props) => !before.has(props));
    expect(rendered).toContain(field.props);
    expect(rendered.length).toBeLessThan(10);
  });

  test('sends no request', async () => {
    const field = await startTyping(where);
    phone.device.requests.length = 0;

    await typeOn(field);

    expect(phone.device.requests).toEqual([]);
  });

  test('stores that report alone', async () => {
    const field = await startTyping(where);
    const writes = jest.spyOn(phone.device.storage, 'set');

    await typeOn(field);

    expect([...new Set(keysIn(writes))]).toEqual([expect.stringContaining('/report/')]);
  });
});
