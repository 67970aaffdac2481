import {test as baseTest, expect} from '@playwright/test';
import {servePreview} from '../../../dev/preview/staticPreview';
import {createMailbox} from '../../../dev/standIns/mailbox';
import {systemClock} from '../../../domain/clock';
import {createEmailChannel} from '../../../server/notifications/emailChannel';
import {createNetwork} from '../../../src/services/network';
import {createAccount, linkAccounts} from '../app/accounts';
import {startTestServer} from '../server/testServer';
import {PhonePage} from './PhonePage';

export const test = baseTest.extend({
  /** The real server on its own database, behind the preview. One per worker. */
  server: [
    async ({browserName: _browserName}, provide) => {
      const mailbox = createMailbox();
      const server = await startTestServer({
        clock: systemClock,
        channels: {email: createEmailChannel(mailbox)},
      });
      const preview = await servePreview(
        process.env.PREVIEW_DIRECTORY,
        server.url,
      );
      await provide({
        ...server,
        ...createNetwork(server.url),
        mailbox,
        previewUrl: preview.url,
      });
      await preview.closePreview();
      await server.closeServer();
    },
    {scope: 'worker'},
  ],

  /** Opens a new installation. With `account`, it is signed in, and a wearer's vest is armed. */
  openPhone: async ({browser, server}, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (account = undefined, contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', error => pageErrors.push(error.error()));
      const phone = new PhonePage(await context.newPage(), account);
      await phone.installApp(server.previewUrl);
      if (account) {
        await phone.signIn(account.login);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** A protected wearer and their guardian, who has neither permission. */
  linkedPhones: async ({server, openPhone}, provide) => {
    const wearerAccount = await createAccount(server, 'wearer', {
      phone: '+33639980001',
    });
    const guardianAccount = await createAccount(server, 'guardian', {
      phone: '+33639980002',
    });
    await linkAccounts(wearerAccount, guardianAccount);
    const [wearer, guardian] = await Promise.all([
      openPhone(wearerAccount),
      openPhone(guardianAccount),
    ]);
    await wearer.expectText('You are protected');
    await guardian.expectText('82%');
    await provide({wearer, guardian});
  },
});
