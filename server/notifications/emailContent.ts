import {EMERGENCY_NUMBER, type Alert} from '../../domain/alert';
import {formatCoordinates} from '../../domain/position';
import type {IsoTime} from '../../domain/time';
import type {Language} from '../../domain/user';
import {toSingleLine} from '../text';
import type {AlertNotificationKind, Notification, Recipient} from './channel';
import {de} from './locales/de';
import {en, type EmailStrings} from './locales/en';
import {fr} from './locales/fr';

const STRINGS: Record<Language, EmailStrings> = {en, fr, de};

/**
 * The subject, which is also the first paragraph, then the other paragraphs.
 */
type Paragraphs = [string, ...(string | false | null)[]];

function formatTime(time: IsoTime, {language, timeZone}: Recipient): string {
  return new Date(time).toLocaleString(STRINGS[language].locale, {
    timeZone,
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

function composeAllClear(
  {type, wearer, outcome, resolvedBy}: Alert,
  strings: EmailStrings,
): Paragraphs {
  const name = wearer.displayName;
  if (type === 'test') {
    return [strings.testPrefix + strings.testEnded(name)];
  }
  return [
    strings.allClear(name),
    outcome && strings.outcomes[outcome],
    resolvedBy && strings.resolvedBy(resolvedBy.displayName),
  ];
}

/** Omits the emergency note: a mailbox would keep it after the alert. */
function composeAlert(
  kind: AlertNotificationKind,
  alert: Alert,
  recipient: Recipient,
): Paragraphs {
  const strings = STRINGS[recipient.language];
  if (kind === 'alert_resolved') {
    return composeAllClear(alert, strings);
  }
  const {type, wearer, position, dropHeightM} = alert;
  const isTest = type === 'test';
  const kindPrefixes: Partial<Record<AlertNotificationKind, string>> = {
    alert_unanswered: strings.unansweredPrefix,
    alert_position: strings.positionPrefix,
  };
  const prefix =
    (isTest ? strings.testPrefix : '') + (kindPrefixes[kind] ?? '');
  return [
    prefix + strings.alertSubjects[type](wearer.displayName),
    strings.time(formatTime(alert.occurredAt, recipient)),
    position
      ? strings.position(
          formatCoordinates(position),
          Math.round(position.accuracyM),
        )
      : !isTest && strings.noPosition,
    dropHeightM !== null &&
      strings.dropHeight(dropHeightM.toLocaleString(strings.locale)),
    alert.harnessRisk && strings.harnessRisk,
    wearer.phone && strings.phone(wearer.phone),
    alert.emergencyNote && strings.emergencyNote,
    isTest ? strings.testAdvice : strings.alertAdvice(EMERGENCY_NUMBER),
  ];
}

function composeParagraphs(notification: Notification): Paragraphs {
  const {recipient} = notification;
  const strings = STRINGS[recipient.language];
  switch (notification.kind) {
    case 'wearer_offline': {
      const {wearer, lastSeenAt} = notification;
      return [
        strings.offlineSubject(wearer.displayName),
        strings.offlineAdvice(formatTime(lastSeenAt, recipient)),
        wearer.phone && strings.phone(wearer.phone),
      ];
    }
    case 'email_confirmation':
    case 'password_reset':
      return [
        strings.codeSubjects[notification.kind],
        notification.code,
        strings.codeAdvice(notification.lifetimeMinutes),
      ];
    case 'ticket_answered':
      return [strings.ticketSubject, strings.ticketAdvice];
    case 'channel_test':
      return [strings.testPrefix + strings.channelTest];
    default:
      return composeAlert(notification.kind, notification.alert, recipient);
  }
}

/** Plain text, so that markup in a name stays text. */
export function composeEmail(notification: Notification): {
  subject: string;
  text: string;
} {
  const paragraphs = composeParagraphs(notification);
  return {
    subject: toSingleLine(paragraphs[0]),
    text: paragraphs
      .flatMap(paragraph => (paragraph ? toSingleLine(paragraph) : []))
      .join('\n\n'),
  };
}
