import type {Browser, Page} from '@playwright/test';
import type {TestLoginName} from '../testLogins';

export const VIEWPORT = {width: 390, height: 844};
export const PIXEL_RATIO = 1.5;

export type Screens = Record<
  | 'signIn'
  | 'wearerHome'
  | 'network'
  | 'countdown'
  | 'acknowledgedAlert'
  | 'guardianHome'
  | 'wearerDetail'
  | 'guardianAlert',
  Buffer
>;

function pressButton(page: Page, name: string): Promise<void> {
  return page.locator('#app').getByRole('button', {name}).first().click();
}

async function captureScreen(
  page: Page,
  expectedText: string | RegExp,
): Promise<Buffer> {
  const app = page.locator('#app');
  await app.getByText(expectedText).filter({visible: true}).first().waitFor();
  return page.screenshot({style: '.banners, .status-bar * {display: none}'});
}

/** Plays a fall between the seeded wearer and guardian. */
export async function captureScreens(
  browser: Browser,
  previewUrl: string,
): Promise<Screens> {
  async function openPhone(loginName: TestLoginName | 'none'): Promise<Page> {
    const page = await browser.newPage({
      viewport: VIEWPORT,
      deviceScaleFactor: PIXEL_RATIO,
      locale: 'en-GB',
      reducedMotion: 'reduce',
    });
    await page.goto(
      `${previewUrl}phone.html?phone=${loginName}&login=${loginName}`,
    );
    return page;
  }

  const guardian = await openPhone('guardian');
  const wearer = await openPhone('wearer');
  const signIn = await captureScreen(await openPhone('none'), 'Sign in');
  const wearerHome = await captureScreen(wearer, /^Armed, \d\d:/);
  const guardianHome = await captureScreen(guardian, '82%');
  await pressButton(wearer, 'My network');
  const network = await captureScreen(wearer, 'Regenerate code');
  await pressButton(guardian, 'Odile Martin');
  const wearerDetail = await captureScreen(guardian, 'A fall on that day');

  await wearer.evaluate(() => window.simulator?.phone.vest.simulateFall());
  const countdown = await captureScreen(wearer, /^(1\d|2[0-2])$/);
  await pressButton(wearer, 'Send help now');
  await pressButton(guardian, 'Open the alert');
  const guardianAlert = await captureScreen(guardian, 'Emergency note');
  await pressButton(guardian, 'Acknowledge');
  const acknowledgedAlert = await captureScreen(wearer, 'Acknowledged by');

  return {
    signIn,
    wearerHome,
    network,
    countdown,
    acknowledgedAlert,
    guardianHome,
    wearerDetail,
    guardianAlert,
  };
}
