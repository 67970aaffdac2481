import {createInterface} from 'node:readline';
import {resetCodeRequestSchema} from '../../domain/schemas/account';
import {findCredential} from '../auth/credentials';
import {deleteAccount} from '../account/deletion';
import {CODE_LIFETIME_MINUTES, issueCode} from '../auth/verificationCodes';
import type {ServerContext} from '../context';
import {withConnection} from '../db/pool';
import {runAsOwner} from '../db/transaction';
import {parseInput} from '../http/apiError';
import type {Recipient} from '../notifications/channel';
import {getRecipient} from '../notifications/recipients';
import {toSingleLine} from '../text';
import {OperatorError} from './operatorError';

export function getAccountByEmail(
  {pools}: ServerContext,
  typedEmail: string,
): Promise<Recipient> {
  const {email} = parseInput(resetCodeRequestSchema, {email: typedEmail});
  return withConnection(pools.requests, async db => {
    const credential = await findCredential(db, email);
    if (!credential) {
      throw new OperatorError(`No account has the email ${email}`);
    }
    return getRecipient(db, credential.userId);
  });
}

export async function printResetCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  const {id} = await getAccountByEmail(context, email);
  const code = await runAsOwner(context, tx =>
    issueCode(tx, {userId: id, purpose: 'password_reset'}),
  );
  console.log(`Reset code: ${code} (valid for ${CODE_LIFETIME_MINUTES} min)`);
}

/**
 * Returns the empty string at the end of input, where `question` never settles.
 */
async function readLine(): Promise<string> {
  const lines = createInterface({input: process.stdin});
  for await (const line of lines) {
    lines.close();
    return line;
  }
  return '';
}

export async function confirmAndDeleteAccount(
  context: ServerContext,
  typedEmail: string,
): Promise<void> {
  const {id, email, displayName} = await getAccountByEmail(context, typedEmail);
  console.log(
    `This permanently deletes the account of ${toSingleLine(displayName)}. Type ${email} to confirm:`,
  );
  if ((await readLine()).trim() !== email) {
    throw new OperatorError(
      'The confirmation does not match. Nothing was deleted.',
    );
  }
  await deleteAccount(context, id);
  console.log('Account deleted');
}
