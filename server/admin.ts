import {Command, Option} from 'commander';
import {TICKET_STATUSES} from '../domain/ticket';
import {createServerContext, type ServerContext} from './context';
import {closePools} from './db/pool';
import {createLogger} from './logger';
import {
  confirmAndDeleteAccount,
  printResetCode,
} from './operator/accountCommands';
import {testChannels} from './operator/channelCommands';
import {describeFailure} from './operator/describeFailure';
import {reencryptDatabase} from './operator/reencrypt';
import {readAdminSettings} from './operator/settings';
import {
  answerTicket,
  closeTicket,
  printTickets,
} from './operator/ticketCommands';

function withContext<Args extends unknown[]>(
  runCommand: (context: ServerContext, ...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  return async (...args) => {
    const context = await createServerContext({
      ...readAdminSettings(process.env),
      logger: createLogger('warn', process.stderr),
    });
    try {
      await runCommand(context, ...args);
    } finally {
      await closePools(context.pools);
    }
  };
}

const program = new Command('npm run admin --')
  .description(
    "Operates a Vestline server. Reads the server's environment variables.",
  )
  .showHelpAfterError();

program
  .command('list-tickets')
  .description('print support tickets, oldest first')
  .addOption(
    new Option('--status <status>', 'the status to list')
      .choices(TICKET_STATUSES)
      .default('open'),
  )
  .action(withContext(printTickets));

program
  .command('answer-ticket <id> <answer>')
  .description('answer a ticket and notify its author')
  .action(withContext(answerTicket));

program
  .command('close-ticket <id>')
  .description('close a ticket')
  .action(withContext(closeTicket));

program
  .command('issue-reset-code <email>')
  .description('print a password reset code')
  .action(withContext(printResetCode));

program
  .command('delete-account <email>')
  .description('delete an account and all of its data, after confirmation')
  .action(withContext(confirmAndDeleteAccount));

program
  .command('test-channels <email>')
  .description("send a test message to an account's owner by e-mail and relay")
  .action(withContext(testChannels));

program
  .command('reencrypt')
  .description('re-encrypt all data under the first of DATA_ENCRYPTION_KEYS')
  .action(withContext(reencryptDatabase));

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
