import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {EmptyState} from '../../components/EmptyState';
import {IconText} from '../../components/IconText';
import {TitleHero} from '../../components/TitleHero';
import {
  isAlarmSounding,
  isWearerAlertClosed,
  isWearerAlertRunning,
  type WearerAlert,
} from '../../core/wearerAlerts';
import {useAlertStage} from '../../hooks/useAlertStage';
import {useWearerManagers} from '../../hooks/useRuntime';
import {MessageScreen} from '../common/MessageScreen';
import {ResolveButton} from '../common/ResolveButton';
import {Screen} from '../common/Screen';
import {DeliveryCard} from './DeliveryCard';
import {describePosition} from './describePosition';
import {OtherHelpCard} from './OtherHelpCard';

function EndAlertButton({alert}: {alert: WearerAlert}): ReactNode {
  const {t} = useTranslation();
  const {cancelAlert, resolveAlert} = useWearerManagers().alertManager;
  // Confirmed, because a second tap on "Send help now" can land on this button.
  return alert.phase === 'sending' ? (
    <ConfirmButton
      variant="secondary"
      label={t('wearerAlert.cancel.label')}
      question={t('wearerAlert.cancel.question')}
      explanation={t('wearerAlert.cancel.explanation')}
      dismissLabel={t('alert.keepOpen')}
      choices={[
        {
          label: t('wearerAlert.cancel.confirm'),
          onPress: () => cancelAlert(alert.id),
        },
      ]}
    />
  ) : (
    <ResolveButton
      isTest={alert.type === 'test'}
      onResolve={outcome => resolveAlert(alert.id, outcome)}
    />
  );
}

/** Every phase of the wearer's alert after the countdown. */
export function AlertProgress({alert}: {alert: WearerAlert}): ReactNode {
  const {t} = useTranslation();
  const {silenceAlarm} = useWearerManagers().alertManager;
  const {stage, title, message} = useAlertStage(alert);
  const {serverAlert} = alert;
  const isTest = alert.type === 'test';
  const needsOtherHelp = stage !== alert.phase;
  const screenTitle = t(`alert.titles.${alert.type}`);

  if (!isWearerAlertRunning(alert)) {
    const isClosed = isWearerAlertClosed(alert);
    return (
      <MessageScreen title={screenTitle}>
        <EmptyState
          icon={isClosed ? 'check' : 'hourglass'}
          tone={isClosed ? 'success' : 'warning'}
          title={title}
          message={message}
        />
      </MessageScreen>
    );
  }
  return (
    <Screen
      // Remounting scrolls back to the top, where the new stage is named.
      key={stage}
      title={screenTitle}
      gradient={isTest || stage === 'acknowledged' ? 'standard' : 'alarm'}
      hero={<TitleHero title={title} subtitle={message} />}
      footer={
        isAlarmSounding(alert) && (
          <Button
            variant="dark"
            icon="volume-x"
            label={t('alert.stopSound')}
            onPress={() => silenceAlarm(alert.id)}
          />
        )
      }>
      {!isTest && needsOtherHelp && <OtherHelpCard alert={alert} isUrgent />}
      {serverAlert && <DeliveryCard alert={serverAlert} />}
      {!isTest && !needsOtherHelp && (
        <OtherHelpCard alert={alert} isUrgent={false} />
      )}
      <Card>
        {!isTest && (
          <IconText
            icon="map-pin"
            tone="info"
            text={describePosition(alert, t)}
          />
        )}
        <EndAlertButton alert={alert} />
      </Card>
    </Screen>
  );
}
