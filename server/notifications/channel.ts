import type {Alert} from '../../domain/alert';
import type {PushTokenInput} from '../../domain/schemas/account';
import type {SocketPayloads} from '../../domain/socketEvents';
import type {Contact, User} from '../../domain/user';

export const CHANNEL_NAMES = ['email', 'relay'] as const;
export type ChannelName = (typeof CHANNEL_NAMES)[number];

export type AlertNotificationKind =
  | 'alert_sent'
  | 'alert_repeated'
  | 'alert_unanswered'
  | 'alert_reminder'
  | 'alert_position'
  | 'alert_resolved';

/** The kinds that are stored in the outbox and retried. */
export type OutboxKind = AlertNotificationKind | 'wearer_offline';

export type CodePurpose = 'email_confirmation' | 'password_reset';

export interface Recipient
  extends Contact, Pick<User, 'email' | 'language' | 'timeZone'> {
  isEmailConfirmed: boolean;
  pushTokens: Pick<PushTokenInput, 'token' | 'platform'>[];
}

export type NotificationContent =
  | {kind: AlertNotificationKind; alert: Alert}
  | ({kind: 'wearer_offline'} & SocketPayloads['wearer:offline'])
  | {kind: CodePurpose; code: string; lifetimeMinutes: number}
  | {kind: 'ticket_answered' | 'channel_test'};

export type Notification = NotificationContent & {
  /** The same on each attempt, so that a receiver can discard duplicates. */
  id: string;
  recipient: Recipient;
};

export interface Channel {
  /**
   * Rejects unless the remote server accepted the notification. Always settles.
   */
  sendNotification: (notification: Notification) => Promise<void>;
}

/** The channels that the operator has configured. */
export type Channels = Partial<Record<ChannelName, Channel>>;
