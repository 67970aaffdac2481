import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {selectAlerts} from '../../core/serverData/selectors';
import {useGuardianManager} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {useGetAlertQuery} from '../../services/alerts.api';
import {getApiErrorCode} from '../../services/apiError';
import {LoadState} from '../common/LoadState';
import {MessageScreen} from '../common/MessageScreen';
import {AlertDetails} from './AlertDetails';

/** Fetches an alert that the serverData slice does not hold. */
function MissingAlert({alertId}: {alertId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useGetAlertQuery(alertId, {refetchOnMountOrArgChange: true});
  return (
    <MessageScreen title={t('alert.titles.unknown')}>
      {getApiErrorCode(query.error) === 'not_found' ? (
        <EmptyState icon="bell-off" title={t('alert.unavailable')} />
      ) : (
        <LoadState query={query} />
      )}
    </MessageScreen>
  );
}

export function GuardianAlertScreen({
  route,
}: RouteProps<'GuardianAlert'>): ReactNode {
  const {alertId} = route.params;
  const {markAlertSeen} = useGuardianManager();
  const alert = useAppSelector(state => selectAlerts(state)[alertId]);
  if (!alert) {
    return <MissingAlert alertId={alertId} />;
  }
  return (
    <View
      style={styles.screen}
      // Observes every touch without claiming it.
      onStartShouldSetResponderCapture={() => {
        markAlertSeen(alertId);
        return false;
      }}>
      <AlertDetails alert={alert} />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
