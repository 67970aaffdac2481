import {expect} from '@playwright/test';
import {test as browserTest} from '../../support/browser/fixtures';
import {TEST_PASSWORD} from '../../support/server/testUsers';
import {AuditedPhone} from './AuditedPhone';
import {installPausableClock} from './pausableClock';

/** Runs in the page. The system's banners would cover the app's header. */
function hideBanners() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('.banners {display: none}');
  document.adoptedStyleSheets.push(styleSheet);
}

export const test = browserTest.extend({
  /** A new installation that is signed out. */
  phone: async ({page, server}, provide) => {
    const phone = new AuditedPhone(page);
    page.on('console', message => phone.recordConsoleMessage(message));
    page.on('pageerror', error =>
      phone.consoleFaults.push(`uncaught error: ${error.message}`),
    );
    await page.addInitScript(installPausableClock);
    await page.addInitScript(hideBanners);
    await page.emulateMedia({reducedMotion: 'reduce'});
    await phone.installApp(server.previewUrl);
    await provide(phone);
    expect(phone.consoleFaults).toEqual([]);
  },
});

export function signInUser(phone, {email}) {
  return phone.signIn({email, password: TEST_PASSWORD});
}
