import type {TFunction} from 'i18next';
import {HOUR_MS} from '../../../domain/time';
import {VEST_OFFLINE_TIMEOUT_MS} from '../../../domain/vest';
import type {VestEvent, VestReading} from '../../../domain/vestEvents';
import {isHeightModel} from '../../../domain/vestModels';
import {selectPairedVest} from '../../core/vest.slice';
import type {LocalNotification} from '../../platform/notifications';
import type {SessionContext} from '../support/context';
import {removeNotification, showNotification} from '../support/notify';
import {shouldNotifyEvent} from './shouldNotifyEvent';

const REMINDER_DELAYS_MS = {
  stopped: VEST_OFFLINE_TIMEOUT_MS,
  disarmed: 14 * HOUR_MS,
};

function describeVestEvent(
  t: TFunction,
  {type, severity, detail}: VestEvent,
  {batteryPct, cartridge}: VestReading,
): Pick<LocalNotification, 'id' | 'title' | 'body'> {
  if (type === 'low_battery') {
    const key = severity === 'critical' ? 'batteryCritical' : 'batteryLow';
    return {
      id: 'vest/battery',
      title: t(`notifications.vest.${key}Title`),
      body: t(`notifications.vest.${key}`, {batteryPct}),
    };
  }
  if (detail?.startsWith('cartridge_')) {
    return {
      id: 'vest/cartridge',
      title: t('notifications.vest.cartridgeTitle'),
      body: t(
        `notifications.vest.${cartridge === 'used' ? 'cartridgeUsed' : 'cartridge'}`,
      ),
    };
  }
  return {
    id: 'vest/fault',
    title: t('notifications.vest.faultTitle'),
    body: t('notifications.vest.fault'),
  };
}

export function notifyVestEvent(
  context: SessionContext,
  event: VestEvent,
  reading: VestReading,
): void {
  if (shouldNotifyEvent(context.store.getState(), event.type)) {
    showNotification(context, {
      ...describeVestEvent(context.i18n.t, event, reading),
      target: {screen: 'Vest'},
    });
  }
}

/**
 * The system displays these reminders, so they also appear after the app was
 * killed. Each status frame of an armed vest postpones the `stopped` reminder.
 */
export function startVestReminders(context: SessionContext): void {
  const {platform, i18n, clock, logRejection} = context;

  function scheduleReminder(name: keyof typeof REMINDER_DELAYS_MS): void {
    const notification: LocalNotification = {
      id: 'vest/reminder',
      title: i18n.t(`notifications.vest.${name}Title`),
      body: i18n.t(`notifications.vest.${name}`),
      sound: 'chime',
      target: {screen: 'Home'},
    };
    logRejection(
      'scheduleNotification',
      platform.notifications.scheduleNotification(
        notification,
        clock.getTime() + REMINDER_DELAYS_MS[name],
      ),
    );
  }

  context.watchState(selectPairedVest, (vest, previous) => {
    if (vest?.armed) {
      scheduleReminder('stopped');
    } else if (!vest || isHeightModel(vest.model)) {
      removeNotification(context, 'vest/reminder');
    } else if (previous === null || previous?.armed) {
      scheduleReminder('disarmed');
    }
  });
}
