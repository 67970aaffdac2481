import {expect} from '@playwright/test';
import {createTestWearer} from '../support/server/testUsers';
import {signInUser, test} from './audit/fixtures';

const INJECTED_FAULTS = [
  ['low contrast', '<p style="color: #ccc">Pale</p>', 'axe color-contrast'],
  [
    'a control without a name',
    '<button style="width: 48px; height: 48px"></button>',
    'axe button-name',
  ],
  [
    'a small target',
    '<button aria-label="Go" style="width: 48px; height: 47px"></button>',
    'small target: Go',
  ],
  [
    'text wider than its box',
    '<p style="width: 20px">Wide</p>',
    'clipped text: Wide',
  ],
  [
    'text below the end of its box',
    '<p style="height: 20px; overflow: hidden">One<br>Two</p>',
    'clipped text: Two',
  ],
  [
    'text outside a circle',
    '<p style="width: 90px; height: 90px; border-radius: 45px; overflow: hidden">Corner</p>',
    'clipped text: Corner',
  ],
  [
    'a broken word',
    '<p style="width: 60px; overflow-wrap: break-word">Einstellungen</p>',
    'broken word: Einstellungen',
  ],
  [
    'overlapping text',
    '<div>One</div><div style="margin-top: -12px">Two</div>',
    'overlapping text: One, Two',
  ],
];

test.beforeEach(({phone}) => phone.expectText('Sign in'));

for (const [title, html, expectedFault] of INJECTED_FAULTS) {
  test(`the audit reports ${title}`, async ({phone}) => {
    await phone.page.locator('#app').evaluate((app, content) => {
      app.innerHTML = `<div>${content}</div>`;
    }, `<p>Injected</p>${html}`);
    expect(await phone.findFaults({runsAxe: true})).toEqual([
      expect.stringContaining(expectedFault),
    ]);
  });
}

test('the audit reports console output, except for a request that the test made fail', async ({
  phone,
}) => {
  phone.allowFailures('/links');
  await phone.page.evaluate(async () => {
    console.warn('injected');
    console.error('injected');
    await fetch(`${window.simulator.phone.apiUrl}/links`);
    await fetch(`${window.simulator.phone.apiUrl}/missing`);
    setTimeout(() => {
      throw new Error('injected');
    });
  });
  await expect.poll(() => phone.consoleFaults).toHaveLength(4);
  expect((await phone.findFaults({runsAxe: false})).sort()).toEqual([
    expect.stringContaining('404'),
    'console error: injected',
    'console warning: injected',
    'uncaught error: injected',
  ]);
});

test('the audit reports a render error, and no fault in the screen that replaces it', async ({
  phone,
  server,
}) => {
  await signInUser(phone, await createTestWearer(server));
  await phone.expectText(/^Armed, /);
  phone.allowFailures('/me');
  await phone.setDeviceSettings({timeZone: 'Invalid/Zone', fontScale: 2});
  await phone.page.reload();
  await phone.expectText('This screen could not be shown');
  expect(await phone.findFaults({runsAxe: false})).toContainEqual(
    expect.stringContaining('Invalid time zone'),
  );
  await phone.auditState('crash', 'This screen could not be shown');
});
