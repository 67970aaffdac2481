import {expect} from '@playwright/test';

/** One phone of the preview: its screen, its notifications and its simulator. */
export class PhonePage {
  constructor(
    readonly page,
    readonly account,
  ) {}

  async installApp(previewUrl) {
    await this.page.goto(
      `${previewUrl}phone.html?phone=${crypto.randomUUID()}`,
    );
  }

  /** Skips the screens, grants every permission and arms a wearer's vest. */
  signIn(login) {
    return this.page.evaluate(input => window.simulator.signIn(input), login);
  }

  getText(text, options = {}) {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':not(#system *)'))
      .filter({visible: true});
  }

  /** Matches an accessible name that is `label`, or `label` followed by details. */
  getControl(role, label) {
    const name = new RegExp(`^${label.replace(/[?()]/g, '\\$&')}(,|$)`);
    return this.page
      .getByRole(role, {name})
      .and(this.page.locator(':not(#system *)'));
  }

  getField(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  getBanner(title) {
    return this.page.locator('#system').getByRole('button', {name: title});
  }

  expectText(text, options = {}) {
    return expect(this.getText(text, options).first()).toBeVisible(options);
  }

  async pressButtons(...labels) {
    for (const label of labels) {
      await this.getControl('button', label).first().click();
    }
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  /** Sets the state of a stand-in, such as `vest` or `permissions`. */
  setStandInState(name, state) {
    return this.page.evaluate(
      ([standInName, changes]) =>
        window.simulator.phone[standInName].state.setState(changes),
      [name, state],
    );
  }

  setDeviceSettings(settings) {
    return this.page.evaluate(
      changes => window.simulator.phone.settings.setState(changes),
      settings,
    );
  }

  /** The preview treats any write to the settings as a return to the app. */
  foregroundApp() {
    return this.setDeviceSettings({});
  }

  pressNotification(target) {
    return this.page.evaluate(
      notification =>
        window.simulator.phone.notifications.pressNotification(notification),
      {target},
    );
  }

  simulateFall() {
    return this.page.evaluate(() => window.simulator.phone.vest.simulateFall());
  }

  setAirplaneMode(isAirplaneMode) {
    return this.page.evaluate(
      value => window.simulator.phone.setAirplaneMode(value),
      isAirplaneMode,
    );
  }

  listNotifiedTitles() {
    return this.page.evaluate(() =>
      window.simulator.phone.notifications.state
        .getState()
        .history.map(({title}) => title),
    );
  }

  getLastSystemCall() {
    return this.page.evaluate(() =>
      window.simulator.phone.activity.getState().systemCalls.at(-1),
    );
  }
}
