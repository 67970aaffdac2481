import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {selectWearers} from '../../core/serverData/selectors';
import {useRefresh} from '../../hooks/useRefresh';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {ActivityCard} from '../common/activity/ActivityCard';
import {ServerDataLoadState} from '../common/LoadState';
import {MessageScreen} from '../common/MessageScreen';
import {RemoveLinkButton} from '../common/RemoveLinkButton';
import {Screen} from '../common/Screen';
import {VestFacts} from '../common/VestFacts';
import {VestHero} from '../common/VestHero';
import {LocationCard} from './LocationCard';
import {RecentEventsCard} from './RecentEventsCard';
import {SummaryCard} from './SummaryCard';

export function WearerDetailScreen({
  route,
}: RouteProps<'WearerDetail'>): ReactNode {
  const {t} = useTranslation();
  const refresh = useRefresh();
  const wearers = useAppSelector(selectWearers);
  const wearer = wearers?.find(({id}) => id === route.params.wearerId);

  if (!wearer) {
    return (
      <MessageScreen title={t('wearers.detailTitle')}>
        {wearers ? (
          <EmptyState
            icon="user-x"
            tone="neutral"
            title={t('wearers.removed.title')}
            message={t('wearers.removed.message')}
          />
        ) : (
          <ServerDataLoadState />
        )}
      </MessageScreen>
    );
  }

  const {vest} = wearer;
  const isConnected =
    vest?.connection === 'connected' && wearer.status !== 'offline';
  return (
    <Screen
      key={wearer.id}
      title={t('wearers.detailTitle')}
      refresh={refresh}
      hero={<VestHero vest={vest} isConnected={isConnected} />}>
      <SummaryCard wearer={wearer} />
      <LocationCard wearer={wearer} />
      {wearer.canSeeActivity && <ActivityCard wearerId={wearer.id} />}
      <RecentEventsCard wearer={wearer} />
      {vest && (
        <Card title={t('vest.title')}>
          <VestFacts vest={vest} />
        </Card>
      )}
      <Card>
        <RemoveLinkButton
          linkId={wearer.linkId}
          name={wearer.displayName}
          textKey="wearers.leave"
        />
      </Card>
    </Screen>
  );
}
