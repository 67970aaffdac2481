import {randomUUID} from 'node:crypto';
import type {SignInInput, SignUpInput} from '../../domain/schemas/account';
import {TERMS_VERSION, type AuthResult} from '../../domain/user';
import {replaceWearerCode} from '../codes/service';
import {hashWithPrimaryKey} from '../crypto/keyring';
import {withConnection} from '../db/pool';
import {accounts, credentials, users} from '../db/schema';
import {runAsOwner, type Transaction} from '../db/transaction';
import {ApiError} from '../http/apiError';
import type {PublicRequest} from '../http/route';
import {findCredential, matchCredential} from './credentials';
import {hashPassword, verifyPassword} from './passwords';
import {openSession} from './sessions';

async function insertAccount(
  tx: Transaction,
  input: SignUpInput,
  passwordHash: string,
): Promise<string> {
  const {email, role, displayName, phone, language, timeZone} = input;
  const userId = randomUUID();
  // The unique index alone would miss a hash under an older key.
  const existingCredential = await findCredential(tx.db, email);
  await tx.db.insert(users).values({id: userId, role, displayName, phone});
  const {rowCount} = await tx.db
    .insert(credentials)
    .values({userId, emailHash: hashWithPrimaryKey(email), passwordHash})
    .onConflictDoNothing();
  if (existingCredential || rowCount === 0) {
    throw new ApiError(
      'email_taken',
      'An account with this email already exists',
    );
  }
  await tx.db.insert(accounts).values({
    userId,
    email,
    language,
    timeZone,
    termsVersion: TERMS_VERSION,
    consentAt: tx.now,
    createdAt: tx.now,
  });
  if (role === 'wearer') {
    await replaceWearerCode(tx, userId);
  }
  return userId;
}

export async function signUp(
  {context}: PublicRequest,
  input: SignUpInput,
): Promise<AuthResult> {
  const passwordHash = await hashPassword(input.password);
  return runAsOwner(context, async tx => {
    const userId = await insertAccount(tx, input, passwordHash);
    return openSession(tx, context.tokens, userId);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

export async function signIn(
  {context, address}: PublicRequest,
  {email, password}: SignInInput,
): Promise<AuthResult> {
  // The key includes `address`, so that guesses from elsewhere lock nobody out.
  const credential = await context.quotas.wrongPasswords.limitFailures(
    `${email} ${address}`,
    async () => {
      const candidate = await withConnection(context.pools.requests, db =>
        findCredential(db, email),
      );
      return (await verifyPassword(candidate?.passwordHash, password))
        ? candidate
        : undefined;
    },
  );
  if (!credential) {
    throw createCredentialsError();
  }
  return runAsOwner(context, async tx => {
    // The lock makes a concurrent password change wait, and then revoke this
    // session.
    const [currentCredential] = await tx.db
      .select()
      .from(credentials)
      .where(matchCredential(credential))
      .for('share');
    if (!currentCredential) {
      throw createCredentialsError();
    }
    return openSession(tx, context.tokens, credential.userId);
  });
}
