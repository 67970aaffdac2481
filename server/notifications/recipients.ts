import {eq} from 'drizzle-orm';
import type {Connection} from '../db/pool';
import {accounts, contactColumns, sessions, users} from '../db/schema';
import {defineStatement, isAnyOf, type IdPlaceholders} from '../db/statement';
import {requireFound} from '../http/apiError';
import type {Recipient} from './channel';

const selectRecipientSessions = defineStatement(
  'select_recipient_sessions',
  (db, {ids}: IdPlaceholders) =>
    db
      .select({
        ...contactColumns,
        isEmailConfirmed: users.isEmailConfirmed,
        email: accounts.email,
        language: accounts.language,
        timeZone: accounts.timeZone,
        pushToken: sessions.pushToken,
      })
      .from(users)
      .innerJoin(accounts, eq(accounts.userId, users.id))
      .leftJoin(sessions, eq(sessions.userId, users.id))
      .where(isAnyOf(users.id, ids)),
);

/** Returns the recipients by user id. Needs the owner's rights. */
export async function loadRecipients(
  db: Connection,
  ids: string[],
): Promise<Map<string, Recipient>> {
  const recipients = new Map<string, Recipient>();
  for (const {pushToken, ...user} of await selectRecipientSessions(db, {ids})) {
    const recipient = recipients.get(user.id) ?? {...user, pushTokens: []};
    recipients.set(user.id, recipient);
    // A phone that signs in again registers the same token on a second session.
    if (
      pushToken &&
      !recipient.pushTokens.some(({token}) => token === pushToken.token)
    ) {
      recipient.pushTokens.push({
        token: pushToken.token,
        platform: pushToken.platform,
      });
    }
  }
  return recipients;
}

export async function getRecipient(
  db: Connection,
  id: string,
): Promise<Recipient> {
  const recipients = await loadRecipients(db, [id]);
  return requireFound(recipients.get(id), 'user');
}
