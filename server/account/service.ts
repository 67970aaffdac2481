import {eq, getTableColumns} from 'drizzle-orm';
import type {UserUpdate} from '../../domain/schemas/account';
import type {User} from '../../domain/user';
import {publishActiveAlerts} from '../alerts/messages';
import {accounts, emergencyNotes, users} from '../db/schema';
import type {Transaction, UserTransaction} from '../db/transaction';
import {requireFound} from '../http/apiError';
import {selectOpenLinks} from '../links/queries';

export async function getUser(
  {db, context}: Transaction,
  id: string,
): Promise<User> {
  const [row] = await db
    .select({
      ...getTableColumns(users),
      ...getTableColumns(accounts),
      emergencyNote: emergencyNotes.note,
    })
    .from(users)
    .innerJoin(accounts, eq(accounts.userId, users.id))
    .leftJoin(emergencyNotes, eq(emergencyNotes.userId, users.id))
    .where(eq(users.id, id));
  const {userId, isEmailConfirmed, ...user} = requireFound(row, 'user');
  const confirmation = isEmailConfirmed ? 'confirmed' : 'unconfirmed';
  return {
    ...user,
    emailStatus: context.channels.email ? confirmation : 'unavailable',
  };
}

export function getOwnUser(tx: UserTransaction): Promise<User> {
  return getUser(tx, tx.caller.userId);
}

function hasValues(update: object): boolean {
  return Object.values(update).some(value => value !== undefined);
}

async function updateProfile(
  tx: UserTransaction,
  profile: Pick<UserUpdate, 'displayName' | 'phone' | 'locationSharing'>,
): Promise<void> {
  const {userId, role} = tx.caller;
  await tx.db.update(users).set(profile).where(eq(users.id, userId));
  if (role === 'wearer') {
    tx.publishChange({topic: 'wearer:update', id: userId});
  } else {
    const openLinks = await selectOpenLinks(tx.db, {userId});
    openLinks.forEach(({id}) => tx.publishChange({topic: 'link:update', id}));
  }
}

async function saveEmergencyNote(
  tx: UserTransaction,
  note: string | null,
): Promise<void> {
  const {userId} = tx.caller;
  if (note === null) {
    await tx.db.delete(emergencyNotes).where(eq(emergencyNotes.userId, userId));
  } else {
    await tx.db
      .insert(emergencyNotes)
      .values({userId, note})
      .onConflictDoUpdate({target: emergencyNotes.userId, set: {note}});
  }
}

export async function updateUser(
  tx: UserTransaction,
  update: UserUpdate,
): Promise<User> {
  const {displayName, phone, locationSharing, emergencyNote, ...preferences} =
    update;
  const profile = {displayName, phone, locationSharing};
  if (hasValues(profile)) {
    await updateProfile(tx, profile);
  }
  if (hasValues(preferences)) {
    await tx.db
      .update(accounts)
      .set(preferences)
      .where(eq(accounts.userId, tx.caller.userId));
  }
  if (emergencyNote !== undefined) {
    await saveEmergencyNote(tx, emergencyNote);
  }
  if (hasValues({...profile, emergencyNote})) {
    await publishActiveAlerts(tx, [tx.caller.userId]);
  }
  return getOwnUser(tx);
}
