import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import {
  createRuntime,
  RuntimeContext,
  type Runtime,
} from '../../apps/mobile/src/session/runtime.ts';
import { TestDevice } from '../support/device/test-device.ts';
import type { World } from '../support/world.ts';

let touches = 0;

function touchElsewhere() {
  return { timeStamp: 0, nativeEvent: { pageX: 0, pageY: 100 * touches++ } };
}

/** The real app with its real routes, on a stand-in device. It speaks English. */
export class Phone {
  readonly device: TestDevice;
  runtime: Runtime | null = null;
  #world: World;

  constructor(world: World) {
    this.#world = world;
    this.device = new TestDevice(world);
  }

  get session() {
    return this.runtime?.auth.session.getState();
  }

  // expo-router's own `renderRouter` fakes the timers, under which every real request times out.
  async open(path = '/') {
    this.runtime = createRuntime(this.device, this.#world.url);
    await render(
      <RuntimeContext value={this.runtime}>
        <ExpoRoot context={getMockContext('apps/mobile/src/app')} location={path} />
      </RuntimeContext>,
    );
  }

  async kill() {
    this.session?.stop();
    // Unmounting runs clean-ups that a killed app never would, so what they store is undone.
    const stored = new Map(this.device.stored);
    await cleanup();
    this.device.stored = stored;
  }

  async restart(path = '/') {
    await this.kill();
    await this.open(path);
  }

  /** Signs in from Welcome. With a `path`, the app opens there, as from a link, and is signed in already. */
  async signIn(name: string, path?: string) {
    this.device.identity = name;
    if (path) {
      this.runtime = createRuntime(this.device, this.#world.url);
      await this.runtime.auth.signIn.begin();
      return this.restart(path);
    }
    await this.open();
    await this.tap('Sign in with e-Government');
    await screen.findByText('New accident report');
  }

  /** Presses the control that has this name, or else starts with it, once it is enabled. */
  async tap(name: string | RegExp, role = 'button') {
    await fireEvent.press(await this.#find(name, role), touchElsewhere());
  }

  /** Two quick taps on one spot. The second lands on `next`, if the first has brought that there. */
  async doubleTap(name: string, next = name) {
    const touch = touchElsewhere();
    await fireEvent.press(await this.#find(name, 'button'), touch);
    await fireEvent.press(await this.#find(next, 'button'), touch);
  }

  #find(name: string | RegExp, role: string) {
    const start = typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}`) : name;
    return waitFor(
      () =>
        screen.queryByRole(role, { name, disabled: false }) ??
        screen.getByRole(role, { name: start, disabled: false }),
    );
  }

  async goBack() {
    await act(() => router.back());
  }

  async fill(label: string | RegExp, text: string) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }

  async answerSafetyQuestions() {
    await this.tap('No, nobody is injured');
    await this.tap('None of these apply');
  }

  /** From Home to the first step of a new report. Gives the report's id. */
  async startReport() {
    await this.tap('New accident report');
    await this.answerSafetyQuestions();
    await screen.findByRole('radio', { name: 'Another vehicle' });
    await this.tap('Start the report');
    return this.session.reports.list.getState()[0].id;
  }

  async scan(link: string) {
    await waitFor(() => this.device.scanner.onScan(link));
  }
}
