import {useEffect, useState, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {SECOND_MS} from '../../../domain/time';
import type {
  LocalNotification,
  NotificationActionId,
} from '../../../src/platform/notifications';
import type {PreviewPhone} from './previewPhone';

const HEADS_UP_DURATION_MS = 4 * SECOND_MS;

interface BannerProps {
  notification: LocalNotification;
  isShadeOpen: boolean;
  onPress: (actionId?: NotificationActionId) => void;
}

function Banner({notification, isShadeOpen, onPress}: BannerProps): ReactNode {
  const {title, body, sound, target, actions} = notification;
  const [expiredNotification, setExpiredNotification] =
    useState<LocalNotification>();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setExpiredNotification(notification),
      HEADS_UP_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [notification]);

  // A guardian's alarm stays until it is pressed. The wearer's has its own screen.
  const isHeadsUp =
    sound === 'alarm'
      ? target.screen === 'GuardianAlert'
      : sound === 'chime' && expiredNotification !== notification;
  return (
    (isShadeOpen || isHeadsUp) && (
      <div className="banner" data-sound={sound}>
        <button className="banner-content" onClick={() => onPress()}>
          <strong>{title}</strong>
          {body}
        </button>
        {actions?.map(action => (
          <button
            key={action.id}
            className="banner-action"
            onClick={() => onPress(action.id)}>
            {action.title}
          </button>
        ))}
      </div>
    )
  );
}

/** The operating system's status bar and notification shade. */
export function SystemOverlay({phone}: {phone: PreviewPhone}): ReactNode {
  const {displayed} = useStore(phone.notifications.state);
  const {isAirplaneMode} = useStore(phone.preview);
  const isPermitted =
    useStore(phone.permissions.state).notifications === 'granted';
  const [isShadeOpen, setIsShadeOpen] = useState(false);
  const notifications = isPermitted ? displayed : [];

  return (
    <>
      <div className="status-bar">
        <span>{isAirplaneMode ? 'Airplane mode' : '4G'}</span>
        {notifications.length > 0 && (
          <button
            aria-expanded={isShadeOpen}
            onClick={() => setIsShadeOpen(!isShadeOpen)}>
            {notifications.some(({sound}) => sound === 'alarm')
              ? 'Alarm sounding'
              : 'Notifications'}{' '}
            ({notifications.length})
          </button>
        )}
      </div>
      <div className="banners">
        {notifications.map(notification => (
          <Banner
            key={notification.id}
            notification={notification}
            isShadeOpen={isShadeOpen}
            onPress={actionId => {
              setIsShadeOpen(false);
              phone.notifications.pressNotification(notification, actionId);
            }}
          />
        ))}
      </div>
    </>
  );
}
