import { PUSH_CHANNEL, SECOND } from '@tutanak/domain';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { PushSender } from './push-sender.ts';

export interface ExpoPushOptions {
  /** Needed when the Expo project has enhanced push security turned on. */
  accessToken?: string;
  /** How long the service may stay silent. */
  timeout?: number;
}

export function expoPushSender({
  accessToken,
  timeout = 10 * SECOND,
}: ExpoPushOptions): PushSender {
  // The SDK has no time-out of its own, and a request that hangs would keep one of its six slots.
  const httpAgent = new Agent({
    connectTimeout: timeout,
    headersTimeout: timeout,
    bodyTimeout: timeout,
  });
  const expo = new Expo({ accessToken, httpAgent });
  return {
    async send({ token, title, body, path }) {
      // Without high priority a dozing Android phone would keep the other driver waiting.
      const [ticket] = await expo.sendPushNotificationsAsync([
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
      return ticket?.status === 'ok' ? { ticket: ticket.id } : unregisteredOrThrow(ticket);
    },

    async receipt(ticket) {
      const receipts = await expo.getPushNotificationReceiptsAsync([ticket]);
      const receipt = receipts[ticket];
      return receipt?.status === 'error' ? unregisteredOrThrow(receipt) : 'no_complaint';
    },
  };
}

function unregisteredOrThrow(failure: ExpoPushErrorReceipt | undefined): 'unregistered' {
  const code = failure?.details?.error ?? 'no reason given';
  if (code === 'DeviceNotRegistered') return 'unregistered';
  // Expo's own message quotes the token, which must stay out of the log.
  throw new Error(`The push service refused a notification: ${code}`);
}
