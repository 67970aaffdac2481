import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {useAccountManagers} from '../../hooks/useRuntime';
import {getApiErrorCode} from '../../services/apiError';

interface LoadStateProps {
  query: {error?: unknown; isFetching: boolean; refetch: () => unknown};
  lineCount?: number;
}

/** Stands in for data that has not arrived: a skeleton, or the failure. */
export function LoadState({query, lineCount = 4}: LoadStateProps): ReactNode {
  const {t} = useTranslation();
  if (!query.error) {
    return <Skeleton lineCount={lineCount} />;
  }
  const errorCode = getApiErrorCode(query.error) ?? 'internal_error';
  return (
    <>
      <EmptyState
        icon={errorCode === 'unreachable' ? 'wifi-off' : 'cloud-alert'}
        tone="neutral"
        title={t('common.loadFailed')}
        message={t(`errors.${errorCode}`)}
      />
      <Button
        variant="secondary"
        label={t('common.retry')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </>
  );
}

/** A LoadState for a record of the serverData slice that is still null. */
export function ServerDataLoadState(): ReactNode {
  const {refreshData} = useAccountManagers();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failure, setFailure] = useState<{
    attemptIndex: number;
    error: unknown;
  }>();
  useEffect(() => {
    refreshData().catch((error: unknown) => setFailure({attemptIndex, error}));
  }, [refreshData, attemptIndex]);
  return (
    <LoadState
      query={{
        error: failure?.error,
        isFetching: failure?.attemptIndex !== attemptIndex,
        refetch: () => setAttemptIndex(attemptIndex + 1),
      }}
    />
  );
}
