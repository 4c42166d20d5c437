import { randomUUID } from 'node:crypto';

export class TestNotifications {
  status = 'undetermined';
  /** What the user will say when the phone asks. */
  answer = 'granted';
  scheduled = { renewal: [], report: [], signed_out: [], pocket: [] };
  token = `ExponentPushToken[${randomUUID()}]`;
  /** Call this with a notification's path to tap it. */
  tap = null;

  permission = async () => this.status;

  requestPermission = async () => {
    if (this.status === 'undetermined') this.status = this.answer;
    return this.status;
  };

  replaceReminders = async (group, reminders) => {
    this.scheduled[group] = reminders;
  };

  pushToken = async () => this.token;

  stopPushes = async () => {
    this.token = `ExponentPushToken[${randomUUID()}]`;
  };

  onTap = (listener) => {
    this.tap = listener;
    return () => undefined;
  };
}
