import type {SignInInput} from '../domain/schemas/account';
import type {Runtime} from '../src/managers/runtime';
import {UNTRACKED_MUTATION} from '../src/services/api';
import {authApi} from '../src/services/auth.api';
import {FAKE_VEST_DEVICE_ID} from './standIns/fakeBluetooth';
import type {FakePhone} from './standIns/fakePhone';

/** Signs in with every permission granted. A wearer's vest is paired and armed. */
export async function signInTestAccount(
  runtime: Runtime,
  phone: FakePhone,
  login: SignInInput,
): Promise<void> {
  const {store, sessionManager, permissionManager} = runtime;
  await runtime.startup;
  phone.permissions.grantAllPermissions();
  await permissionManager.refreshPermissions();
  sessionManager.signOut();
  sessionManager.signIn(
    await store
      .dispatch(authApi.endpoints.signIn.initiate(login, UNTRACKED_MUTATION))
      .unwrap(),
  );

  const vestManager = sessionManager.getManagers()?.wearer?.vestManager;
  if (vestManager && !store.getState().vest.pairedVest) {
    phone.vest.state.setState({armed: true});
    await vestManager.pairVest(FAKE_VEST_DEVICE_ID);
  }
}
