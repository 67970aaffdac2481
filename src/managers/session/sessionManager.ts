import {jwtDecode} from 'jwt-decode';
import type {AuthResult, TokenClaims} from '../../../domain/user';
import {setServerReachable} from '../../core/connection.slice';
import {storeUser} from '../../core/serverData/serverData.slice';
import {
  closeSession,
  openSession,
  setStateOwner,
  type SignOutReason,
} from '../../core/session.slice';
import {createAccountStorage} from '../../core/storage/accountStorage';
import {api, UNTRACKED_MUTATION, type ApiTransport} from '../../services/api';
import {getApiErrorCode, isOutage} from '../../services/apiError';
import {sendRequest, type ApiRequest} from '../../services/sendRequest';
import {userApi} from '../../services/user.api';
import type {RuntimeContext, SessionContext} from '../support/context';
import {removeNotification, showNotification} from '../support/notify';
import {createScope, type Scope} from '../support/scope';
import {startAccountManagers, type AccountManagers} from './accountManagers';
import {startTokenRenewal} from './tokenRenewal';
import {createTokenStore} from './tokenStore';

export interface SessionManager extends ApiTransport {
  /** Resumes the stored login session. Needs no network. */
  restoreSession: () => Promise<void>;
  /** Takes the result of a sign-up, a sign-in or a password reset. */
  signIn: (result: AuthResult, options?: {isNewAccount: boolean}) => void;
  /** Takes effect at once, also offline. The pairing and the queue are kept. */
  signOut: () => void;
  /** Deletes the account on the server, then its data on this phone. */
  deleteAccount: () => Promise<void>;
  getManagers: () => AccountManagers | undefined;
}

interface Session {
  userId: string;
  token: string;
  scope: Scope;
  /** Aborted at sign-out, so that no response reaches the next account's state. */
  signal: AbortSignal;
  isDeleting: boolean;
  managers?: AccountManagers;
}

export function createSessionManager(context: RuntimeContext): SessionManager {
  const {store, clock, platform, network, i18n, logRejection} = context;
  const tokenStore = createTokenStore(context);
  const accountStorage = createAccountStorage(context.storage);
  let currentSession: Session | undefined;

  function startSession(
    {token, user}: Pick<AuthResult, 'token'> & Partial<AuthResult>,
    isNewAccount = false,
  ): void {
    const {sub: userId, role} = jwtDecode<TokenClaims>(token);
    const abortController = new AbortController();
    const scope = createScope(clock, store);
    const session: Session = {
      userId,
      token,
      scope,
      signal: abortController.signal,
      isDeleting: false,
    };
    const sessionContext: SessionContext = {
      ...context,
      ...scope,
      account: {userId, role},
      getToken: () => session.token,
      getDurableMap: name => accountStorage.getDurableMap(userId, name),
    };
    scope.addCleanup(() => abortController.abort());
    currentSession?.scope.closeScope();
    currentSession = session;

    store.dispatch(setStateOwner(userId));
    if (user) {
      store.dispatch(storeUser(user));
    }
    session.managers = startAccountManagers(sessionContext);
    startTokenRenewal(sessionContext, renewedToken => {
      session.token = renewedToken;
      tokenStore.saveToken(renewedToken);
    });
    store.dispatch(openSession({userId, role, isNewAccount}));
  }

  async function resetNotifications(reason: SignOutReason): Promise<void> {
    await platform.notifications.cancelAllNotifications();
    if (reason === 'expired') {
      showNotification(context, {
        id: 'signedOut',
        title: i18n.t('notifications.signedOut.title'),
        body: i18n.t('notifications.signedOut.body'),
        target: {screen: 'Home'},
      });
    }
  }

  /** A shared export stays in the cache as plain JSON. */
  function deleteExports(): void {
    logRejection('deleteSharedFiles', platform.sharing.deleteSharedFiles());
  }

  function endSession(reason: SignOutReason): void {
    currentSession?.scope.closeScope();
    currentSession = undefined;
    tokenStore.saveToken(null);
    store.dispatch(closeSession(reason));
    store.dispatch(api.util.resetApiState());
    logRejection('stopService', platform.backgroundService.stopService());
    deleteExports();
    logRejection('resetNotifications', resetNotifications(reason));
  }

  async function sendSessionRequest(request: ApiRequest): Promise<unknown> {
    const session = currentSession;
    const {token, signal} = session ?? {};
    try {
      const body = await sendRequest(
        {httpClient: network.httpClient, clock, token, signal},
        request,
      );
      store.dispatch(setServerReachable(true));
      return body;
    } catch (error) {
      if (session && !signal?.aborted) {
        store.dispatch(setServerReachable(!isOutage(error)));
        // During a deletion, other requests get 401 before its response arrives.
        if (
          getApiErrorCode(error) === 'unauthenticated' &&
          !session.isDeleting
        ) {
          endSession('expired');
        }
      }
      throw error;
    }
  }

  async function deleteAccount(session: Session): Promise<void> {
    session.isDeleting = true;
    try {
      await store
        .dispatch(
          userApi.endpoints.deleteUser.initiate(undefined, UNTRACKED_MUTATION),
        )
        .unwrap();
    } catch (error) {
      session.isDeleting = false;
      session.managers?.requestRefresh();
      throw error;
    }
    endSession('deleted');
    store.dispatch(setStateOwner(null));
    await accountStorage.clearAccount(session.userId);
  }

  context.addCleanup(() => currentSession?.scope.closeScope());
  return {
    sendRequest: sendSessionRequest,
    restoreSession: async () => {
      deleteExports();
      const token = await tokenStore.loadToken();
      if (token === null) {
        store.dispatch(closeSession(null));
      } else if (!context.isClosed()) {
        startSession({token});
      }
    },
    signIn: (result, options) => {
      tokenStore.saveToken(result.token);
      removeNotification(context, 'signedOut');
      startSession(result, options?.isNewAccount);
    },
    signOut: () => {
      if (currentSession) {
        tokenStore.revokeToken(currentSession.token);
        endSession('requested');
      }
    },
    deleteAccount: async () => currentSession && deleteAccount(currentSession),
    getManagers: () => currentSession?.managers,
  };
}
