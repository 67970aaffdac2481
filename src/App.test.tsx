import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, TextInput} from 'react-native';
import {createErrorResponse} from '../test/support/app/faultyNetwork';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillFields,
  listControlNames,
  pressButtons,
  pressControl,
  pressHardwareBack,
  renderApp,
  runAction,
} from '../test/support/app/renderApp';
import {startScenario} from '../test/support/app/scenario';

let clock, wearer, guardian, startApp, simulateFall;

beforeEach(async () => {
  ({clock, wearer, guardian, startApp, simulateFall} = await startScenario());
});

describe('on a new installation', () => {
  let app;

  beforeEach(async () => {
    app = await startApp();
    await renderApp(app);
  });

  async function submitSignUp(fields) {
    await pressButtons('Create an account');
    await fillFields({
      'Your name': 'Paul',
      'E-mail': 'paul@example.org',
      Password: 'test password',
      ...fields,
    });
    await pressControl('radio', 'Guardian');
    await pressControl('checkbox', 'I agree to the privacy and location terms');
    await pressButtons('Create my account');
  }

  test('sign-up needs a role and consent, and moves the focus to the first error', async () => {
    await pressButtons('Create an account');
    await fillFields({'Your name': 'Paul'});
    await pressButtons('Read the terms');
    expectText(/deleted after 30 days/);
    await pressButtons('Done', 'Create my account');

    expectText('Choose wearer or guardian.');
    expectText('You need to agree to the terms to use Vestline.');
    expect(
      TextInput.prototype.focus.mock.contexts.map(
        ({props}) => props['aria-label'],
      ),
    ).toEqual(['E-mail']);
    expect(app.network.requests).toEqual([]);
  });

  test.each([
    ['en-FR', '06 39 98 00 03', '+33639980003'],
    ['zh-Hans-DE', '0151 12345678', '+4915112345678'],
  ])(
    'sign-up with locale %s reads the national number %s',
    async (locale, typedPhone, expectedPhone) => {
      app.phone.settings.setState({locale});
      await submitSignUp({'Phone number (optional)': typedPhone});

      expectText('Follow a wearer');
      expect(app.getState().serverData.user.phone).toBe(expectedPhone);
    },
  );

  test('sign-up shows a registered address as an error of its field', async () => {
    await submitSignUp({'E-mail': wearer.login.email});

    expect(screen.getByHintText(/already has an account/)).toHaveDisplayValue(
      wearer.login.email,
    );
  });

  test('each sign-up field has its keyboard and autofill hint', async () => {
    await pressButtons('Create an account');

    expect(
      screen
        .getAllByDisplayValue('')
        .map(({props}) => [props.autoComplete, props.inputMode]),
    ).toEqual([
      ['name', undefined],
      ['tel', 'tel'],
      ['email', 'email'],
      ['new-password', undefined],
    ]);
  });

  test('the password is hidden until "Show password" is pressed', async () => {
    const field = screen.getByLabelText('Password');
    expect(field).toHaveProp('secureTextEntry', true);

    await pressButtons('Show password');
    expect(field).toHaveProp('secureTextEntry', false);
  });

  test('"Forgot password?" refers to the operator when the server sends no e-mail', async () => {
    await fillFields({'E-mail': wearer.login.email});
    await pressButtons('Forgot password?', 'Send me a code');

    expectText('Ask the operator for a code');
  });
});

describe('when signed in', () => {
  beforeEach(() => renderApp(wearer));

  test('a failed submit keeps the text, which Back does not discard without asking', async () => {
    await pressButtons('Support', 'Contact us');
    await fillFields({Subject: 'Strap', Message: 'It slips.'});
    wearer.network.interceptRequests(() =>
      createErrorResponse('internal_error'),
    );
    await pressButtons('Send message');
    expectText('Something went wrong. Please try again.');

    await pressHardwareBack();
    wearer.network.interceptRequests();
    await pressButtons('Keep typing', 'Send message');
    expect((await wearer.callApi('GET /tickets')).items).toMatchObject([
      {subject: 'Strap', message: 'It slips.', vestSerial: 'VL-204817'},
    ]);
  });

  test("Support shows the FAQ's three sections and the operator's answer", async () => {
    const ticket = await wearer.callApi('POST /tickets', {
      subject: 'Strap',
      message: 'It slips.',
    });
    await pressButtons('Support', 'What happens when I fall?');
    await runAction(() =>
      wearer.network.emitSocketEvent({
        name: 'ticket:update',
        payload: {...ticket, status: 'answered', answer: 'Tighten it.'},
      }),
    );

    ['The device', 'Everyday use', 'Safety'].forEach(expectText);
    expectText(/counts down for 30 seconds/);
    expectText('Tighten it.');
  });

  test('a request that times out shows a retry', async () => {
    wearer.network.interceptRequests(async () => {
      await new Promise(resolve => clock.scheduleTimeout(resolve, 10_000));
      throw new Error('timeout of 10000ms exceeded');
    });
    await pressButtons('History');
    expect(screen.getByRole('progressbar')).toBeVisible();
    await advanceTime(10_000);
    expectText('This could not be loaded');

    wearer.network.interceptRequests();
    await pressButtons('Try again');
    expectText('Armed');
  });

  test('History appends older pages, and filters by type', async () => {
    const listTitles = () =>
      screen
        .getAllByText(/^(Armed|Disarmed|Low battery)$/)
        .map(({props}) => props.children);
    await runAction(
      () => wearer.phone.vest.state.setState({batteryPct: 19}),
      1000,
    );
    await runAction(() => wearer.phone.vest.state.setState({armed: false}));
    wearer.network.interceptRequests((config, forwardRequest) => {
      config.params = {...config.params, limit: 2};
      return forwardRequest();
    });

    await pressButtons('History');
    expect(listTitles()).toEqual(['Disarmed', 'Low battery']);
    await pressButtons('Show older events');
    expect(listTitles()).toEqual(['Disarmed', 'Low battery', 'Armed']);
    expectNoText('Show older events');

    await pressButtons('Type of event');
    await pressControl('radio', 'Low battery');
    expectText('10:00 · Warning');
    expectNoText(/armed/i);
  });

  test('History reports an older page that failed to load', async () => {
    await runAction(() => wearer.phone.vest.state.setState({armed: false}));
    wearer.network.interceptRequests((config, forwardRequest) => {
      config.params = {...config.params, limit: 1};
      return config.params.cursor
        ? createErrorResponse('internal_error')
        : forwardRequest();
    });
    await pressButtons('History', 'Show older events');

    ['Disarmed', /Something went wrong/].forEach(expectText);
  });

  test('Profile asks for the country code when the locale has no region, then saves', async () => {
    wearer.phone.settings.setState({locale: 'en'});
    await pressButtons('Settings', 'Profile');
    await fillFields({'Phone number (optional)': '06 39 98 00 04'});
    await pressButtons('Save');
    expectText(/with its country code/);

    await fillFields({'Phone number (optional)': '0033 6 39 98 00 04'});
    await pressButtons('Save');
    expect((await wearer.callApi('GET /me')).phone).toBe('+33639980004');
  });

  test('sign-out warns of an armed vest and of unsent events, and only then', async () => {
    await pressButtons('Settings', 'Sign out');
    expectText(/Your vest is armed/);
    expectNoText(/not been sent yet/);

    await pressButtons('Cancel');
    wearer.network.setHttpDown(true);
    await runAction(() => wearer.phone.vest.state.setState({armed: false}));
    await pressButtons('Sign out');
    expectText(/^1 event has not been sent yet/);
    expectNoText(/Your vest is armed/);
  });

  test('a failed account deletion is reported, and protection continues', async () => {
    wearer.network.setHttpDown(true);
    await pressButtons('Settings', 'Delete account', 'Yes, delete everything');
    expectText(/could not connect/);

    wearer.network.setHttpDown(false);
    await runAction(simulateFall, 30_000);
    expect(guardian.countAlarms()).toBe(1);
  });

  test('the language chosen in Settings applies to screens, notifications and the account', async () => {
    await pressButtons('Settings', 'Language');
    await pressControl('radio', 'Français');
    expectText('Langue');

    await runAction(simulateFall);
    expect(wearer.listNotifiedTitles()).toEqual(['Chute détectée']);
    expect((await wearer.callApi('GET /me')).language).toBe('fr');
  });
});

test.each([
  [false, 'default'],
  [true, 'none'],
])(
  'with reduced motion %s, the screen transition is %s',
  async (isReduced, expectedAnimation) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
    await renderApp(guardian);

    expect(screen.UNSAFE_getByType('RNSScreen')).toHaveProp(
      'stackAnimation',
      expectedAnimation,
    );
  },
);

test('a render error shows the crash screen, while the alarm keeps sounding', async () => {
  // React also reports a caught error on the console.
  console.error.mockImplementationOnce(() => undefined);
  guardian.phone.PositionMap = jest.fn(() => {
    throw new Error('map failed');
  });
  await guardian.restartProcess();
  await simulateFall(30_000);
  await renderApp(guardian);

  expectText('This screen could not be shown');
  expect(listControlNames()).toEqual(['Try again', 'Call 112']);
  expect(guardian.isAlarmSounding()).toBe(true);
  expect(guardian.phone.activity.getState().loggedErrors).toEqual([
    'render failed: map failed',
  ]);

  console.error.mockClear();
  guardian.phone.PositionMap.mockReturnValue(null);
  await pressButtons('Try again');
  expectText('I am getting help to them');
});
