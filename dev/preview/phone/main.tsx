import {createApp} from '../../../src/createApp';
import {signInTestAccount} from '../../signInTestAccount';
import {TEST_LOGINS} from '../../testLogins';
import {renderRoot} from '../renderRoot';
import {createPreviewPhone} from './previewPhone';
import {SystemOverlay} from './SystemOverlay';

const parameters = new URLSearchParams(location.search);
const phone = createPreviewPhone(parameters.get('phone') ?? 'default');
const {Root, runtime} = createApp({platform: phone, apiUrl: phone.apiUrl});

async function restorePhone(): Promise<void> {
  const {isAirplaneMode, hasUsedTestLogin} = phone.preview.getState();
  const login = Object.entries(TEST_LOGINS).find(
    ([name]) => name === parameters.get('login'),
  )?.[1];
  await phone.setAirplaneMode(isAirplaneMode);
  if (login && !hasUsedTestLogin) {
    await signInTestAccount(runtime, phone, login);
    phone.preview.setState({hasUsedTestLogin: true});
  }
}

// A user changes system settings outside the app, and then returns to it.
phone.settings.subscribe(runtime.handleForeground);
phone.permissions.state.subscribe(runtime.handleForeground);
window.simulator = {
  phone,
  signIn: login => signInTestAccount(runtime, phone, login),
};
renderRoot('app', <Root />);
renderRoot('system', <SystemOverlay phone={phone} />);
void restorePhone();
