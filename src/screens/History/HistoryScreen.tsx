import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useAction} from '../../hooks/useAction';
import {useRefresh} from '../../hooks/useRefresh';
import type {RouteProps} from '../../navigation/routes';
import {useGetHistoryInfiniteQuery} from '../../services/events.api';
import {LoadState} from '../common/LoadState';
import {ProblemNotices} from '../common/ProblemNotices';
import {ListScreen} from '../common/Screen';
import {HistoryFilters, type HistoryFilter} from './HistoryFilters';
import {HistoryRow} from './HistoryRow';

export function HistoryScreen({route}: RouteProps<'History'>): ReactNode {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>(route.params ?? {});
  const query = useGetHistoryInfiniteQuery(filter);
  const {currentData, hasNextPage, isFetching, isError} = query;
  const events = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );
  const emptyKey = filter.type || filter.wearerId ? 'noMatch' : 'empty';
  const [fetchNextPage] = useAction(() => query.fetchNextPage().unwrap());

  return (
    <ListScreen
      title={t('history.title')}
      refresh={useRefresh()}
      items={events}
      renderItem={({item, index}) => (
        <HistoryRow event={item} previousEvent={events[index - 1]} />
      )}
      onEndReached={
        hasNextPage && !isFetching && !isError ? fetchNextPage : undefined
      }
      listHeader={
        <>
          {currentData && <ProblemNotices problems={['offline']} />}
          <CardSegment position="top">
            <HistoryFilters filter={filter} onChange={setFilter} />
          </CardSegment>
        </>
      }
      listFooter={
        <CardSegment position="bottom">
          {!currentData && <LoadState query={query} lineCount={8} />}
          {currentData && events.length === 0 && (
            <EmptyState
              icon="history"
              title={t(`history.${emptyKey}.title`)}
              message={t(`history.${emptyKey}.message`)}
            />
          )}
          {currentData && hasNextPage && (
            <Button
              variant="link"
              label={t('history.showOlder')}
              isBusy={query.isFetchingNextPage}
              onPress={fetchNextPage}
            />
          )}
        </CardSegment>
      }
    />
  );
}
