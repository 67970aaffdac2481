import {createHmac} from 'node:crypto';
import {request} from 'undici';
import type {Clock} from '../../domain/clock';
import {SECOND_MS, toIsoTime} from '../../domain/time';
import type {Channel} from './channel';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

export function createRelayChannel(
  url: URL,
  secret: string,
  clock: Clock,
): Channel {
  return {
    sendNotification: async ({recipient, ...notification}) => {
      const {id, phone, language, timeZone, pushTokens} = recipient;
      const body = JSON.stringify({
        ...notification,
        attemptedAt: toIsoTime(clock.getTime()),
        recipient: {id, phone, language, timeZone, pushTokens},
      });
      const signature = createHmac('sha256', secret).update(body).digest('hex');
      // This follows no redirect, which could lead to another host or drop TLS.
      const response = await request(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Vestline-Signature': `sha256=${signature}`,
        },
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body.dump();
      const responseCode = response.statusCode;
      if (responseCode >= 300) {
        throw Object.assign(
          new Error(`PUSH_RELAY_URL answered with status ${responseCode}`),
          {responseCode},
        );
      }
    },
  };
}
