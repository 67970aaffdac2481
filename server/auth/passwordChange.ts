import {eq} from 'drizzle-orm';
import type {
  PasswordChange,
  PasswordReset,
  ResetCodeRequest,
} from '../../domain/schemas/account';
import type {AuthResult, ResetCodeDelivery} from '../../domain/user';
import type {ServerContext} from '../context';
import {withConnection} from '../db/pool';
import {credentials} from '../db/schema';
import {runAsOwner, runAsUser} from '../db/transaction';
import {createFieldError} from '../http/apiError';
import type {PublicRequest, UserRequest} from '../http/route';
import {findCredential, matchCredential} from './credentials';
import {hashPassword, verifyPassword} from './passwords';
import {openSession, revokeUserSessions} from './sessions';
import {
  consumeEmailQuota,
  deleteCode,
  redeemCode,
  sendCode,
} from './verificationCodes';

const purpose = 'password_reset';

/**
 * No user has this id. It makes an unregistered address cost the same queries.
 */
const NIL_USER_ID = '00000000-0000-0000-0000-000000000000';

async function sendResetCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  const credential = await withConnection(context.pools.requests, db =>
    findCredential(db, email),
  );
  if (credential) {
    await sendCode(context, {userId: credential.userId, purpose});
  }
}

export async function requestResetCode(
  {context, address}: PublicRequest,
  {email}: ResetCodeRequest,
): Promise<ResetCodeDelivery> {
  if (!context.channels.email) {
    return {delivery: 'operator'};
  }
  await context.quotas.emailsPerAddress.countUse(address);
  await consumeEmailQuota(context.quotas, purpose, email);
  // Not awaited: neither the response nor its timing may depend on the lookup.
  sendResetCode(context, email).catch((error: unknown) =>
    context.logger.error({error}, 'Reset code not sent'),
  );
  return {delivery: 'email'};
}

export async function resetPassword(
  {context, address}: PublicRequest,
  {email, code, newPassword}: PasswordReset,
): Promise<AuthResult> {
  const result = await context.quotas.wrongVerificationCodes.limitFailures(
    `${email} ${address}`,
    async () => {
      const passwordHash = await hashPassword(newPassword);
      return runAsOwner(context, async tx => {
        const userId =
          (await findCredential(tx.db, email))?.userId ?? NIL_USER_ID;
        if (!(await redeemCode(tx, {userId, purpose}, code))) {
          return undefined;
        }
        await tx.db
          .update(credentials)
          .set({passwordHash})
          .where(eq(credentials.userId, userId));
        await revokeUserSessions(tx, userId);
        return openSession(tx, context.tokens, userId);
      });
    },
  );
  if (!result) {
    throw createFieldError('code', 'verification_code_incorrect');
  }
  return result;
}

export async function changePassword(
  request: UserRequest,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  const {context, caller} = request;
  const {userId, sessionId} = caller;
  const [credential] = await runAsUser(request, tx =>
    tx.withOwnerRights(({db}) =>
      db.select().from(credentials).where(eq(credentials.userId, userId)),
    ),
  );
  const isCorrect = await context.quotas.wrongPasswords.limitFailures(
    sessionId,
    () => verifyPassword(credential?.passwordHash, currentPassword),
  );
  if (!credential || !isCorrect) {
    throw createFieldError('currentPassword', 'password_incorrect');
  }
  const passwordHash = await hashPassword(newPassword);
  await runAsOwner(context, async tx => {
    const {rowCount} = await tx.db
      .update(credentials)
      .set({passwordHash})
      .where(matchCredential(credential));
    if (rowCount === 0) {
      throw createFieldError('currentPassword', 'password_incorrect');
    }
    await deleteCode(tx, {userId, purpose});
    await revokeUserSessions(tx, userId, sessionId);
  });
}
