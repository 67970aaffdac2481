import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/ToastHost';
import {getApiErrorCode, type ApiErrorCode} from '../services/apiError';
import {useRuntime} from './useRuntime';

export type ErrorKey = `errors.${ApiErrorCode}`;

/** Returns a function that maps an error to a message key, and logs unexpected ones. */
export function useErrorReporter(): (error: unknown) => ErrorKey {
  const {platform} = useRuntime();
  return error => {
    const code = getApiErrorCode(error);
    if (!code) {
      platform.logError('user action failed', error);
    }
    return `errors.${code ?? 'internal_error'}`;
  };
}

/** Runs `action` for an event handler, and shows its failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): [startAction: (...args: Args) => void, isPending: boolean] {
  const {t} = useTranslation();
  const reportError = useErrorReporter();
  const [isPending, setIsPending] = useState(false);

  async function runAction(args: Args): Promise<void> {
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      const errorKey = reportError(error);
      showToast('error', failureMessage ?? t(errorKey));
    } finally {
      setIsPending(false);
    }
  }

  return [(...args) => void runAction(args), isPending];
}
