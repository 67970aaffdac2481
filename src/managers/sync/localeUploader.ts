import {selectPreferredLanguage} from '../../core/preferences.slice';
import {resolveLanguage} from '../../locales';
import {UNTRACKED_MUTATION} from '../../services/api';
import {isOutage} from '../../services/apiError';
import {userApi} from '../../services/user.api';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';

/** Uploads the language and time zone in which the server writes e-mail. */
export function startLocaleUploader(context: SessionContext): void {
  const {
    store,
    platform: {device},
  } = context;

  async function uploadLocale(): Promise<boolean> {
    const {preferences, serverData} = store.getState();
    const language = resolveLanguage(preferences.language, device.getLocale());
    const timeZone = device.getTimeZone();
    if (
      serverData.user?.language === language &&
      serverData.user.timeZone === timeZone
    ) {
      return true;
    }
    const {error} = await store.dispatch(
      userApi.endpoints.updateUser.initiate(
        {language, timeZone},
        UNTRACKED_MUTATION,
      ),
    );
    return !isOutage(error);
  }

  context.watchState(
    selectPreferredLanguage,
    createRetryingTask(context, {
      name: 'locale upload',
      runAttempt: uploadLocale,
    }),
  );
}
