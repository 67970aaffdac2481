import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import {test} from './audit/fixtures';
import {accountScenarios} from './scenarios/account';
import {guardianScenarios} from './scenarios/guardian';
import {guardianAlertScenarios} from './scenarios/guardianAlert';
import {onboardingScenarios} from './scenarios/onboarding';
import {wearerScenarios} from './scenarios/wearer';
import {wearerAlertScenarios} from './scenarios/wearerAlert';

const SCENARIOS = [
  ...onboardingScenarios,
  ...wearerScenarios,
  ...wearerAlertScenarios,
  ...guardianScenarios,
  ...guardianAlertScenarios,
  ...accountScenarios,
];

// To review the states, set SCREENSHOT_DIRECTORY: it receives a picture of each.
for (const {title, routeNames, visitStates} of SCENARIOS) {
  test(`no fault in ${title}`, async ({phone, server}) => {
    test.slow();
    await visitStates(phone, server);
    expect(phone.auditedRouteNames).toEqual(new Set(routeNames));
  });
}

test('the scenarios audit every route', () => {
  const source = readFileSync(
    require.resolve('../../src/navigation/Stack.tsx'),
    'utf8',
  );
  expect(new Set(SCENARIOS.flatMap(scenario => scenario.routeNames))).toEqual(
    new Set(source.match(/(?<=\sname=")\w+/g)),
  );
});
