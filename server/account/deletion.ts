import {eq} from 'drizzle-orm';
import {publishActiveAlerts} from '../alerts/messages';
import {revokeUserSessions} from '../auth/sessions';
import type {ServerContext} from '../context';
import {deleteBatch} from '../db/deleteBatch';
import {events, fixes, users} from '../db/schema';
import {runAsOwner} from '../db/transaction';
import {publishLinkRemoval} from '../links/messages';
import {selectOpenLinks} from '../links/queries';

/**
 * The user row goes last, so an interrupted deletion can be requested again.
 */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  for (const table of [fixes, events]) {
    let hasMoreRows = true;
    while (hasMoreRows) {
      hasMoreRows = await deleteBatch(
        context.pools.requests,
        table,
        eq(table.wearerId, userId),
      );
    }
  }
  await runAsOwner(context, async tx => {
    // The lock blocks new links and sessions, whose deletion would not be
    // published.
    await tx.db
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, userId))
      .for('update');
    const openLinks = await selectOpenLinks(tx.db, {userId});
    openLinks.forEach(link => publishLinkRemoval(tx, link));
    await revokeUserSessions(tx, userId);
    await tx.db.delete(users).where(eq(users.id, userId));
    await publishActiveAlerts(
      tx,
      openLinks.map(link => link.wearerId),
    );
  });
}
