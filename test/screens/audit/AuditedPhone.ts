import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {PhonePage} from '../../support/browser/PhonePage';
import {findLayoutFaults} from './layoutFaults';

const REGULAR_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

/** Scenarios navigate in the first one. Axe is slow, so only three run it. */
const DISPLAYS = [
  {locale: 'en-GB', fontScale: 1, viewport: REGULAR_PHONE, runsAxe: true},
  {locale: 'en-GB', fontScale: 1, viewport: SMALL_PHONE, runsAxe: true},
  {locale: 'en-GB', fontScale: 2, viewport: SMALL_PHONE},
  {locale: 'fr-FR', fontScale: 2, viewport: SMALL_PHONE},
  {locale: 'fr-FR', fontScale: 1, viewport: SMALL_PHONE},
  {locale: 'de-DE', fontScale: 1, viewport: SMALL_PHONE},
  {locale: 'de-DE', fontScale: 2, viewport: SMALL_PHONE, runsAxe: true},
  {locale: 'de-DE', fontScale: 2, viewport: REGULAR_PHONE},
  // The tightest fits of the regular and the compact layout.
  {locale: 'de-DE', fontScale: 1, viewport: {width: 360, height: 640}},
  {locale: 'de-DE', fontScale: 1.3, viewport: REGULAR_PHONE},
];

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to .* failed)/;

export class AuditedPhone extends PhonePage {
  auditedRouteNames = new Set();
  consoleFaults = [];
  /** Matches the URLs of the requests that the test has made fail. */
  failingUrlPatterns = [];

  recordConsoleMessage(message) {
    const text = message.text();
    const isExpected =
      NETWORK_LOG_PATTERN.test(text) &&
      this.failingUrlPatterns.some(pattern =>
        pattern.test(`${text} ${message.location().url}`),
      );
    if (['error', 'warning'].includes(message.type()) && !isExpected) {
      this.consoleFaults.push(`console ${message.type()}: ${text}`);
    }
  }

  allowFailures(pathPrefix) {
    this.failingUrlPatterns.push(new RegExp(`/api${pathPrefix}`));
  }

  setAirplaneMode(isAirplaneMode) {
    this.allowFailures('/');
    return super.setAirplaneMode(isAirplaneMode);
  }

  /** Leaves requests unanswered. After `failRequests`, each gets a 503. */
  async stallRequests(pathPrefix) {
    let failRequests;
    const failure = new Promise(resolve => (failRequests = resolve));
    this.allowFailures(pathPrefix);
    await this.page.route(new RegExp(`/api${pathPrefix}`), async route => {
      await failure;
      await route.fulfill({
        status: 503,
        json: {error: {code: 'database_unavailable', message: 'injected'}},
      });
    });
    return {failRequests};
  }

  async restoreRequests() {
    await this.page.unrouteAll({behavior: 'ignoreErrors'});
    await this.foregroundApp();
  }

  /** Waits for fonts, and for the renders that `onLayout` causes. */
  waitForLayout() {
    return this.page.evaluate(async () => {
      let previousHtml;
      while (previousHtml !== document.body.innerHTML) {
        previousHtml = document.body.innerHTML;
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => setTimeout(resolve));
      }
    });
  }

  async applyDisplay({locale, fontScale, viewport}) {
    await this.page.setViewportSize(viewport);
    await this.setDeviceSettings({locale, fontScale});
    await this.waitForLayout();
  }

  async findAxeFaults() {
    const {violations} = await new AxeBuilder({page: this.page})
      // The default mode opens a second page for each run.
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .withTags(WCAG_TAGS)
      .exclude('#system')
      .analyze();
    return violations.flatMap(({id, nodes}) =>
      nodes.map(({html}) => `axe ${id}: ${html}`),
    );
  }

  async findFaults({runsAxe}) {
    return [
      ...(await this.page.evaluate(findLayoutFaults)),
      ...(runsAxe ? await this.findAxeFaults() : []),
      ...this.consoleFaults.splice(0),
    ];
  }

  /** Saves the first screenful, and the whole scrollable content. */
  async saveScreenshots(pathPrefix, {width, height}) {
    await this.page.screenshot({path: `${pathPrefix}.png`});
    const hiddenHeight = await this.page
      .locator('div')
      .evaluateAll(elements =>
        Math.max(
          0,
          ...elements
            .filter(element => getComputedStyle(element).overflowY === 'auto')
            .map(element => element.scrollHeight - element.clientHeight),
        ),
      );
    await this.page.setViewportSize({width, height: height + hiddenHeight});
    await this.waitForLayout();
    await this.page.screenshot({path: `${pathPrefix}.full.png`});
  }

  /** Audits the state that shows `expectedText`, on every display. */
  async auditState(stateName, expectedText, checkDisplay = undefined) {
    const {SCREENSHOT_DIRECTORY} = process.env;
    await this.expectText(expectedText);
    await this.page.evaluate(() => window.pauseClock());
    for (const display of DISPLAYS) {
      const {locale, fontScale, viewport, runsAxe} = display;
      const displayName = `${locale}-${viewport.width}-${fontScale}x`;
      await this.applyDisplay(display);
      expect
        .soft(await this.findFaults(display), `${stateName} on ${displayName}`)
        .toEqual([]);
      await checkDisplay?.(display);
      if (SCREENSHOT_DIRECTORY && runsAxe) {
        await this.saveScreenshots(
          path.join(SCREENSHOT_DIRECTORY, displayName, stateName),
          viewport,
        );
      }
    }
    await this.applyDisplay(DISPLAYS[0]);
    await this.expectText(expectedText);
    // React Navigation sets the document's title to the name of the route.
    this.auditedRouteNames.add(await this.page.title());
    await this.page.evaluate(() => window.resumeClock());
  }

  /** Audits the skeleton, then the error that follows `failRequests`. */
  async auditLoadStates(stateName, expectedText, {failRequests}) {
    await this.auditState(`${stateName} loading`, expectedText, () =>
      expect(this.page.getByRole('progressbar').first()).toBeVisible(),
    );
    failRequests();
    await this.auditState(`${stateName} error`, 'This could not be loaded');
  }

  /** Opens a dialog, audits it and closes it. The focus must follow. */
  async auditDialog(stateName, buttonLabel) {
    const dialog = this.page.getByRole('dialog');
    await this.pressButtons(buttonLabel);
    await expect(dialog.and(this.page.locator(':focus-within'))).toBeVisible();
    await this.auditState(stateName, await dialog.getAttribute('aria-label'));
    await this.page.keyboard.press('Escape');
    await expect(this.getControl('button', buttonLabel).first()).toBeFocused();
  }

  skipTime(durationMs) {
    return this.page.evaluate(value => window.resumeClock(value), durationMs);
  }
}
