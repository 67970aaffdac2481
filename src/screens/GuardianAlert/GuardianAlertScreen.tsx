import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {selectAlerts} from '../../core/serverData/selectors';
import {useGuardianManager} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {useGetAlertQuery} from '../../services/alerts.api';
import {getApiErrorCode} from '../../services/apiError';
import {HomeButton} from '../shared/HomeButton';
import {LoadState} from '../shared/LoadState';
import {Screen} from '../shared/Screen';
import {AlertDetails} from './AlertDetails';

/** Fetches an alert that the serverData slice does not hold. */
function MissingAlert({alertId}: {alertId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useGetAlertQuery(alertId, {refetchOnMountOrArgChange: true});
  return (
    <Screen title={t('alert.titles.unknown')}>
      <Card>
        {getApiErrorCode(query.error) === 'not_found' ? (
          <EmptyState icon="bell-off" title={t('alert.unavailable')} />
        ) : (
          <LoadState query={query} />
        )}
        <HomeButton />
      </Card>
    </Screen>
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
