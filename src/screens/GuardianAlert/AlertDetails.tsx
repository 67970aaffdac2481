import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EMERGENCY_NUMBER,
  isAlertActive,
  isEmergency,
  type Alert,
} from '../../../domain/alert';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {MenuRow} from '../../components/MenuRow';
import {Notice} from '../../components/Notice';
import {TitleHero} from '../../components/TitleHero';
import {selectWearers} from '../../core/serverData/selectors';
import {selectHasAcknowledged} from '../../core/urgentAlerts';
import {useRefresh} from '../../hooks/useRefresh';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useAppNavigation} from '../../navigation/routes';
import {COLORS} from '../../theme';
import {useLayout} from '../../theme/layout';
import {HomeButton} from '../common/HomeButton';
import {PositionCard} from '../common/PositionCard';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';
import {AcknowledgeActions} from './AcknowledgeActions';
import {CallActions} from './CallActions';
import {ResponseCard} from './ResponseCard';

function HarnessWarning({dropHeightM}: Pick<Alert, 'dropHeightM'>): ReactNode {
  const {t, i18n} = useTranslation();
  const height = dropHeightM?.toLocaleString(i18n.language, {
    maximumFractionDigits: 1,
  });
  return (
    <Notice
      tone="warning"
      title={t('notifications.guardianAlert.harness')}
      message={
        height
          ? t('guardianAlert.harnessWithHeight', {
              height,
              number: EMERGENCY_NUMBER,
            })
          : t('guardianAlert.harness', {number: EMERGENCY_NUMBER})
      }
    />
  );
}

function ResolutionCard({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const {type, outcome, resolvedBy, resolvedAt} = alert;
  const time = formatDateTime(resolvedAt ?? alert.occurredAt);
  return (
    <Card>
      <EmptyState
        icon="check"
        tone="success"
        title={t(
          `guardianAlert.outcomes.${type === 'test' ? type : (outcome ?? 'unknown')}`,
        )}
        message={
          resolvedBy
            ? t('guardianAlert.resolvedBy', {
                name: resolvedBy.displayName,
                time,
              })
            : t('guardianAlert.resolved', {time})
        }
      />
      <HomeButton />
    </Card>
  );
}

/** A resolved alert is not fetched again when `canSeeLocation` is revoked. */
function useVisiblePosition(alert: Alert): Alert['position'] {
  const canSeeLocation = useAppSelector(
    state =>
      selectWearers(state)?.find(({id}) => id === alert.wearer.id)
        ?.canSeeLocation,
  );
  return isAlertActive(alert) || canSeeLocation ? alert.position : null;
}

export function AlertDetails({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime, formatAge} = useTimeFormat();
  const {type, wearer, occurredAt, emergencyNote} = alert;
  const position = useVisiblePosition(alert);
  const name = wearer.displayName;
  const isUrgent = isEmergency(alert);
  const canAcknowledge = useAppSelector(
    state => isAlertActive(alert) && !selectHasAcknowledged(state, alert),
  );
  const {isCompact} = useLayout();
  const areCallsPinned = isUrgent && !isCompact;
  const callActions = <CallActions wearerPhone={wearer.phone} />;
  // The calls come last, so that they do not move under a second tap on Acknowledge.
  const footer = (canAcknowledge || areCallsPinned) && (
    <>
      {canAcknowledge && <AcknowledgeActions alert={alert} />}
      {areCallsPinned && callActions}
    </>
  );

  return (
    <Screen
      // Remounting scrolls back to the top, where the outcome appears.
      key={alert.resolvedAt}
      title={t(`alert.titles.${type}`)}
      gradient={isUrgent ? 'alarm' : 'standard'}
      refresh={useRefresh()}
      hero={
        <TitleHero
          title={t(`notifications.guardianAlert.${type}`, {name})}
          subtitle={`${formatDateTime(occurredAt)} · ${formatAge(occurredAt)}`}
        />
      }
      footer={footer}>
      {!isAlertActive(alert) && <ResolutionCard alert={alert} />}
      {isAlertActive(alert) && !isUrgent && (
        <Notice tone="info" title={t('guardianAlert.testNotice')} />
      )}
      {isUrgent && alert.harnessRisk && (
        <HarnessWarning dropHeightM={alert.dropHeightM} />
      )}
      {isUrgent && !areCallsPinned && <Card>{callActions}</Card>}
      {position && (
        <PositionCard
          position={position}
          wearerName={name}
          markerColor={COLORS.danger}
        />
      )}
      {isUrgent && !position && (
        <Notice
          tone="warning"
          icon="map-pin-off"
          title={t('location.unavailable')}
          message={t('guardianAlert.noPosition')}
        />
      )}
      {emergencyNote !== null && (
        <Card title={t('settings.emergencyNote.title')}>
          <AppText selectable>{emergencyNote}</AppText>
        </Card>
      )}
      <ResponseCard alert={alert} />
      <ProblemNotices problems={['offline']} />
      <Card>
        <MenuRow
          icon="user"
          label={t('guardianAlert.openWearer', {name})}
          onPress={() =>
            navigation.navigate('WearerDetail', {wearerId: wearer.id})
          }
        />
      </Card>
    </Screen>
  );
}
