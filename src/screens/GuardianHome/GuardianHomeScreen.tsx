import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Wearer} from '../../../domain/wearer';
import {
  countWearers,
  filterWearers,
  sortWearers,
} from '../../../domain/wearerList';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {GaugeHero, GaugeSpacer} from '../../components/GaugeHero';
import {
  selectActiveAlerts,
  selectWearers,
} from '../../core/serverData/selectors';
import {selectWearerEmergency} from '../../core/urgentAlerts';
import {useRefresh} from '../../hooks/useRefresh';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {COLORS, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';
import {AlertNotice} from '../common/AlertNotice';
import {HomeMenu} from '../common/HomeMenu';
import {ServerDataLoadState} from '../common/LoadState';
import {UrgentProblemNotices} from '../common/ProblemNotices';
import {ListScreen} from '../common/Screen';
import {StatusLine} from '../common/StatusLine';
import {PendingRequestsCard} from './PendingRequestsCard';
import {NO_FILTER, WearerFilters} from './WearerFilters';
import {WearerRow} from './WearerRow';

const MAX_WEARERS_WITHOUT_FILTERS = 5;

function renderWearer({item}: {item: Wearer}): ReactElement {
  return <WearerRow wearer={item} />;
}

function SummaryHero({wearers}: {wearers: Wearer[]}): ReactNode {
  const {t} = useTranslation();
  const {alertCount, warningCount, okCount} = countWearers(wearers);
  return (
    <GaugeHero
      gauge={{
        fraction: okCount / wearers.length,
        color: COLORS.successRing,
        value: t('wearers.okShare', {okCount, totalCount: wearers.length}),
        caption: t('wearers.okCaption', {count: okCount}),
      }}
      leftFigure={{
        value: String(alertCount),
        label: t('wearers.alertCaption', {count: alertCount}),
      }}
      rightFigure={{value: String(warningCount), label: t('wearers.toCheck')}}
    />
  );
}

/** Shows the alerts that no row shows: tests, earlier ones and filtered ones. */
function UnlistedAlerts({listedWearers}: {listedWearers: Wearer[]}): ReactNode {
  const alerts = useAppSelector(
    state =>
      selectActiveAlerts(state).filter(
        alert =>
          alert !== selectWearerEmergency(state, alert.wearer.id) ||
          !listedWearers.some(({id}) => id === alert.wearer.id),
      ),
    shallowEqual,
  );
  return alerts.map(alert => <AlertNotice key={alert.id} alert={alert} />);
}

interface EmptyListProps {
  wearers: Wearer[] | null;
  onJoin: () => void;
}

function EmptyList({wearers, onJoin}: EmptyListProps): ReactNode {
  const {t} = useTranslation();
  if (!wearers) {
    return <ServerDataLoadState />;
  }
  return wearers.length > 0 ? (
    <EmptyState
      icon="search"
      title={t('wearers.noMatch.title')}
      message={t('wearers.noMatch.message')}
    />
  ) : (
    <>
      <EmptyState
        icon="users"
        title={t('wearers.empty.title')}
        message={t('wearers.empty.message')}
      />
      <Button icon="user-plus" label={t('join.title')} onPress={onJoin} />
    </>
  );
}

export function GuardianHomeScreen({
  navigation,
}: RouteProps<'Home'>): ReactNode {
  const {t, i18n} = useTranslation();
  const {isCompact} = useLayout();
  const storedWearers = useAppSelector(selectWearers);
  const wearers = useMemo(
    () => sortWearers(storedWearers ?? [], i18n.language),
    [storedWearers, i18n.language],
  );
  const [filter, setFilter] = useState(NO_FILTER);
  const hasWearers = wearers.length > 0;
  const hasAlert = wearers.some(wearer => wearer.status === 'alert');
  const hasFilters = wearers.length > MAX_WEARERS_WITHOUT_FILTERS;
  const listedWearers = hasFilters ? filterWearers(wearers, filter) : wearers;
  // The results need the little space that the keyboard leaves.
  const isSearching = hasFilters && filter.query !== '';
  const hasSummary = hasWearers && !isSearching;
  const isMenuPinned = !isCompact && !isSearching;
  const openJoin = (): void => navigation.navigate('Join');
  const menu = (
    <HomeMenu
      roleTiles={[
        {label: t('join.open'), icon: 'user-plus', onPress: openJoin},
      ]}
    />
  );

  return (
    <ListScreen
      title={t('home.title')}
      refresh={useRefresh()}
      hero={hasSummary && <SummaryHero wearers={wearers} />}
      footer={isMenuPinned && <View style={styles.pinnedMenu}>{menu}</View>}
      items={listedWearers}
      renderItem={renderWearer}
      listHeader={
        <CardSegment position="top">
          {hasSummary && <GaugeSpacer />}
          {!isSearching && !hasAlert && <StatusLine />}
          <UrgentProblemNotices />
          {hasFilters && <WearerFilters filter={filter} onChange={setFilter} />}
          <UnlistedAlerts listedWearers={listedWearers} />
        </CardSegment>
      }
      listFooter={
        <>
          <CardSegment position="bottom">
            {listedWearers.length === 0 && (
              <EmptyList wearers={storedWearers} onJoin={openJoin} />
            )}
          </CardSegment>
          <PendingRequestsCard />
          {!isMenuPinned && menu}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({pinnedMenu: {margin: -SPACING.md}});
