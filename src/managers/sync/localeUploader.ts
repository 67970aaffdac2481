import type {User} from '../../../domain/user';
import {selectPreferredLanguage} from '../../core/preferences.slice';
import {selectUser} from '../../core/serverData/selectors';
import {resolveLanguage} from '../../locales';
import {UNTRACKED_MUTATION} from '../../services/api';
import {isOutage} from '../../services/apiError';
import {userApi} from '../../services/user.api';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';

type Locale = Pick<User, 'language' | 'timeZone'>;

/** Uploads the language and time zone in which the server writes e-mail. */
export function startLocaleUploader(context: SessionContext): void {
  const {store, watchState} = context;
  const {device} = context.platform;
  // Not read from the server again, or two phones would overwrite each other.
  let uploadedLocale: Locale | null = selectUser(store.getState());

  async function uploadLocale(): Promise<boolean> {
    const language = resolveLanguage(
      selectPreferredLanguage(store.getState()),
      device.getLocale(),
    );
    const timeZone = device.getTimeZone();
    if (
      uploadedLocale?.language === language &&
      uploadedLocale.timeZone === timeZone
    ) {
      return true;
    }
    const {error} = await store.dispatch(
      userApi.endpoints.updateUser.initiate(
        {language, timeZone},
        UNTRACKED_MUTATION,
      ),
    );
    if (isOutage(error)) {
      return false;
    }
    uploadedLocale = {language, timeZone};
    return true;
  }

  const requestUpload = createRetryingTask(context, {
    name: 'locale upload',
    runAttempt: uploadLocale,
  });
  watchState(selectPreferredLanguage, requestUpload);
  // The user is refetched on each return from the system settings.
  watchState(selectUser, requestUpload);
}
