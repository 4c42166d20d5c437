import { randomUUID } from 'node:crypto';

export class TestNotifications {
  status = 'undetermined';
  /** What the user will say when the phone asks. */
  answer = 'granted';
  reminders = [];
  token = `ExponentPushToken[${randomUUID()}]`;
  /** Call this with a notification's path to tap it. */
  tap = null;

  permission = async () => this.status;

  requestPermission = async () => {
    if (this.status === 'undetermined') this.status = this.answer;
    return this.status;
  };

  replaceReminders = async (reminders) => {
    this.reminders = reminders;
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
