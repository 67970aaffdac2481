import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/ToastHost';
import {getApiErrorCode} from '../services/apiError';
import {useRuntime} from './useRuntime';

/** Returns a function that words an error for the user, and logs unexpected ones. */
export function useErrorReporter(): (error: unknown) => string {
  const {t} = useTranslation();
  const {platform} = useRuntime();
  return error => {
    const code = getApiErrorCode(error);
    if (!code) {
      platform.logError('user action failed', error);
    }
    return t(`errors.${code ?? 'internal_error'}`);
  };
}

/** Runs `action` for an event handler, and shows its failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): [startAction: (...args: Args) => void, isPending: boolean] {
  const reportError = useErrorReporter();
  const [isPending, setIsPending] = useState(false);

  async function runAction(args: Args): Promise<void> {
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      const errorMessage = reportError(error);
      showToast('error', failureMessage ?? errorMessage);
    } finally {
      setIsPending(false);
    }
  }

  return [(...args) => void runAction(args), isPending];
}
