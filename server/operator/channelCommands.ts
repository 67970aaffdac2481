import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../context';
import {
  CHANNEL_NAMES,
  type ChannelName,
  type Channels,
  type Notification,
} from '../notifications/channel';
import {toSingleLine} from '../text';
import {getAccountByEmail} from './accountCommands';
import {OperatorError} from './operatorError';

/**
 * Makes one attempt on each channel and prints its result. Returns false if one
 * failed.
 */
export async function sendAndPrintResults(
  channels: Channels,
  channelNames: readonly ChannelName[],
  notification: Notification,
): Promise<boolean> {
  const attempts = channelNames.map(async name => {
    const channel = channels[name];
    try {
      await channel?.sendNotification(notification);
      console.log(`${name}: ${channel ? 'sent' : 'not configured'}`);
      return true;
    } catch (error) {
      console.log(`${name}: failed (${toSingleLine(String(error))})`);
      return false;
    }
  });
  return (await Promise.all(attempts)).every(Boolean);
}

export async function testChannels(
  context: ServerContext,
  email: string,
): Promise<void> {
  const recipient = await getAccountByEmail(context, email);
  const notification: Notification = {
    id: randomUUID(),
    kind: 'channel_test',
    recipient,
  };
  if (
    !(await sendAndPrintResults(context.channels, CHANNEL_NAMES, notification))
  ) {
    throw new OperatorError('A channel failed');
  }
}
