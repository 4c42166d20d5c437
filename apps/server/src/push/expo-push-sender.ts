import { once } from 'node:events';
import { PUSH_CHANNEL, SECOND } from '@tutanak/domain';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { PushSender } from './push-sender.ts';

export interface ExpoPushOptions {
  /** Needed when the Expo project has enhanced push security turned on. */
  accessToken?: string;
  /** For one call, with the two retries that the SDK makes by itself when it is rate-limited. */
  timeout?: number;
}

export function expoPushSender({
  accessToken,
  timeout = 10 * SECOND,
}: ExpoPushOptions): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async send({ token, title, body, path }) {
      // Without high priority a dozing Android phone would keep the other driver waiting.
      const sending = expo.sendPushNotificationsAsync([
        {
          to: token,
          title,
          body,
          data: { path },
          priority: 'high',
          sound: 'default',
          channelId: PUSH_CHANNEL,
        },
      ]);
      const [ticket] = await answerWithin(timeout, sending);
      return ticket?.status === 'ok' ? { ticket: ticket.id } : unregisteredOrThrow(ticket);
    },

    async receipt(ticket) {
      const receipts = await answerWithin(timeout, expo.getPushNotificationReceiptsAsync([ticket]));
      const receipt = receipts[ticket];
      return receipt?.status === 'error' ? unregisteredOrThrow(receipt) : 'no_complaint';
    },
  };
}

/** The SDK has no time-out and takes no abort signal. */
function answerWithin<Answer>(timeout: number, call: Promise<Answer>): Promise<Answer> {
  const tooLate = once(AbortSignal.timeout(timeout), 'abort').then(() => {
    throw new Error('The push service did not answer in time.');
  });
  return Promise.race([call, tooLate]);
}

function unregisteredOrThrow(failure: ExpoPushErrorReceipt | undefined): 'unregistered' {
  const code = failure?.details?.error ?? 'no reason given';
  if (code === 'DeviceNotRegistered') return 'unregistered';
  // Expo's own message quotes the token, which must stay out of the log.
  throw new Error(`The push service refused a notification: ${code}`);
}
