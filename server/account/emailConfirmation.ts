import {eq} from 'drizzle-orm';
import type {EmailConfirmation} from '../../domain/schemas/account';
import type {User} from '../../domain/user';
import {
  consumeEmailQuota,
  redeemCode,
  sendCode,
} from '../auth/verificationCodes';
import {users} from '../db/schema';
import {runAsUser, type Transaction} from '../db/transaction';
import {createFieldError} from '../http/apiError';
import type {UserRequest} from '../http/route';
import {getOwnUser, getUser} from './service';

const purpose = 'email_confirmation';

export async function sendConfirmationCode(
  request: UserRequest,
): Promise<void> {
  const {id, email} = await runAsUser(request, getOwnUser);
  await consumeEmailQuota(request.context.quotas, purpose, email);
  await sendCode(request.context, {userId: id, purpose});
}

async function redeemConfirmationCode(
  tx: Transaction,
  userId: string,
  code: string,
): Promise<User | undefined> {
  if (!(await redeemCode(tx, {userId, purpose}, code))) {
    return undefined;
  }
  await tx.db
    .update(users)
    .set({isEmailConfirmed: true})
    .where(eq(users.id, userId));
  tx.publishChange({topic: 'guardian:reachability', id: userId});
  return getUser(tx, userId);
}

export async function confirmEmail(
  request: UserRequest,
  {code}: EmailConfirmation,
): Promise<User> {
  const {userId} = request.caller;
  const user =
    await request.context.quotas.wrongVerificationCodes.limitFailures(
      userId,
      () =>
        runAsUser(request, tx =>
          tx.withOwnerRights(ownerTx =>
            redeemConfirmationCode(ownerTx, userId, code),
          ),
        ),
    );
  if (!user) {
    throw createFieldError('code', 'verification_code_incorrect');
  }
  return user;
}
