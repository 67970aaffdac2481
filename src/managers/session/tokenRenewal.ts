import {jwtDecode} from 'jwt-decode';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../../domain/time';
import type {TokenClaims} from '../../../domain/user';
import {UNTRACKED_MUTATION} from '../../services/api';
import {authApi} from '../../services/auth.api';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';

const RENEWAL_AGE_MS = DAY_MS;
const CHECK_INTERVAL_MS = HOUR_MS;

export function startTokenRenewal(
  context: SessionContext,
  onToken: (token: string) => void,
): void {
  const {store, clock, getToken} = context;

  async function renewOldToken(): Promise<void> {
    const issuedAtMs = jwtDecode<TokenClaims>(getToken()).iat * SECOND_MS;
    // Absolute, so that a phone whose clock is behind also renews.
    if (Math.abs(clock.getTime() - issuedAtMs) >= RENEWAL_AGE_MS) {
      const {token} = await store
        .dispatch(
          authApi.endpoints.renewToken.initiate(undefined, UNTRACKED_MUTATION),
        )
        .unwrap();
      onToken(token);
    }
    clock.scheduleTimeout(requestRenewal, CHECK_INTERVAL_MS);
  }

  const requestRenewal = createRetryingTask(context, {
    name: 'token renewal',
    runAttempt: renewOldToken,
  });
  requestRenewal();
}
