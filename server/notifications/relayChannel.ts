import {createHmac} from 'node:crypto';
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
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Vestline-Signature': `sha256=${signature}`,
        },
        body,
        // A redirect could send the body to another host, or without TLS.
        redirect: 'manual',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        const responseCode = response.status;
        throw Object.assign(
          new Error(`PUSH_RELAY_URL answered with status ${responseCode}`),
          {responseCode},
        );
      }
    },
  };
}
