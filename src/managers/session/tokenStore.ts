import {getApiErrorCode} from '../../services/apiError';
import {sendRequest} from '../../services/sendRequest';
import type {RuntimeContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';
import {retryUntilResolved} from '../support/timers';

const KEYCHAIN_KEY = 'tokens';

interface StoredTokens {
  currentToken: string | null;
  /** Signed out on the phone, but not yet on the server. */
  revokedTokens: string[];
}

interface TokenStore {
  /** Retries a keychain error: only a missing entry means signed out. */
  loadToken: () => Promise<string | null>;
  saveToken: (token: string | null) => void;
  /** Removes the token now, and ends its login session once the server is reachable. */
  revokeToken: (token: string) => void;
}

export function createTokenStore(context: RuntimeContext): TokenStore {
  const {clock, network} = context;
  const {secureStorage, logError} = context.platform;
  let tokens: StoredTokens = {currentToken: null, revokedTokens: []};

  const requestWrite = createRetryingTask(context, {
    name: 'keychain write',
    runAttempt: () =>
      tokens.currentToken === null && tokens.revokedTokens.length === 0
        ? secureStorage.removeItem(KEYCHAIN_KEY)
        : secureStorage.setItem(KEYCHAIN_KEY, JSON.stringify(tokens)),
  });

  function updateTokens(changes: Partial<StoredTokens>): void {
    tokens = {...tokens, ...changes};
    requestWrite();
  }

  async function sendLogout(token: string): Promise<void> {
    try {
      await sendRequest(
        {httpClient: network.httpClient, clock, token},
        {method: 'POST', url: '/auth/logout', responseKey: null},
      );
    } catch (error) {
      if (getApiErrorCode(error) !== 'unauthenticated') {
        throw error;
      }
    }
    updateTokens({
      revokedTokens: tokens.revokedTokens.filter(
        revokedToken => revokedToken !== token,
      ),
    });
  }

  const requestLogouts = createRetryingTask(context, {
    name: 'logout',
    runAttempt: async () => {
      await Promise.all(tokens.revokedTokens.map(sendLogout));
    },
  });

  return {
    loadToken: async () => {
      const json = await retryUntilResolved(
        clock,
        () => secureStorage.getItem(KEYCHAIN_KEY),
        error => logError('keychain read failed', error),
      );
      tokens = json === null ? tokens : (JSON.parse(json) as StoredTokens);
      requestLogouts();
      return tokens.currentToken;
    },
    saveToken: currentToken => updateTokens({currentToken}),
    revokeToken: token => {
      updateTokens({
        currentToken: null,
        revokedTokens: [...tokens.revokedTokens, token],
      });
      requestLogouts();
    },
  };
}
