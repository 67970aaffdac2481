import {MINUTE_MS} from '../../../domain/time';
import type {SessionContext} from '../support/context';
import {removeNotification, showNotification} from '../support/notify';
import {createTimer} from '../support/timers';

const OUTAGE_NOTICE_DELAY_MS = 2 * MINUTE_MS;
const NOTIFICATION_ID = 'outage';

/** Tells an armed wearer or a guardian, once per outage, that alerts are blocked. */
export function startOutageNotice(context: SessionContext): void {
  const {account, clock, i18n, watchState} = context;
  const noticeTimer = createTimer(clock);

  function showNotice(): void {
    showNotification(context, {
      id: NOTIFICATION_ID,
      title: i18n.t('notifications.outage.title'),
      body: i18n.t('notifications.outage.body'),
      target: {screen: 'Home'},
    });
  }

  watchState(
    ({connection, vest}) =>
      connection.isServerReachable === false &&
      (account.role === 'guardian' || vest.pairedVest?.armed === true),
    isAffected => {
      if (isAffected) {
        noticeTimer.startTimer(showNotice, OUTAGE_NOTICE_DELAY_MS);
      } else {
        noticeTimer.cancelTimer();
        removeNotification(context, NOTIFICATION_ID);
      }
    },
  );
}
