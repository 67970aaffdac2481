import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Wearer} from '../../../domain/wearer';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconText} from '../../components/IconText';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useAppNavigation} from '../../navigation/routes';
import {useGetHistoryInfiniteQuery} from '../../services/events.api';
import {EventRow} from '../common/EventRow';
import {LoadState} from '../common/LoadState';

const RECENT_EVENT_COUNT = 5;

export function RecentEventsCard({wearer}: {wearer: Wearer}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime} = useTimeFormat();
  const wearerId = wearer.id;
  const query = useGetHistoryInfiniteQuery({
    wearerId,
    limit: RECENT_EVENT_COUNT,
  });
  const events = query.currentData?.pages[0]?.items;
  return (
    <Card title={t('wearers.recentActivity')}>
      {!wearer.canSeeActivity && (
        <IconText
          icon="eye-off"
          tone="neutral"
          text={t('wearers.activityHidden')}
        />
      )}
      {!events && <LoadState query={query} />}
      {events?.length === 0 && wearer.canSeeActivity && (
        <AppText variant="small">{t('history.empty.title')}</AppText>
      )}
      <View>
        {events?.map(event => (
          <EventRow
            key={event.id}
            event={event}
            formattedTime={formatDateTime(event.createdAt)}
          />
        ))}
        {query.hasNextPage && (
          <Button
            variant="link"
            label={t('wearers.openHistory')}
            onPress={() => navigation.navigate('History', {wearerId})}
          />
        )}
      </View>
    </Card>
  );
}
