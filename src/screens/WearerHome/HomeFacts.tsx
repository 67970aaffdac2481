import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FactList, type Fact} from '../../components/FactList';
import {selectIsSharingLocation} from '../../core/location.slice';
import {
  isPermissionMissing,
  selectPermissions,
} from '../../core/permissions.slice';
import {selectActiveLinks} from '../../core/serverData/linkSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useGetHistoryInfiniteQuery} from '../../services/events.api';

function useLocationFact(): Fact {
  const {t} = useTranslation();
  const isSharing = useAppSelector(selectIsSharingLocation);
  const {location} = useAppSelector(selectPermissions);
  const label = t('location.title');
  return isPermissionMissing(location)
    ? {label, value: t('home.locationDenied'), tone: 'warning'}
    : {label, value: t(isSharing ? 'home.shared' : 'home.notShared')};
}

function useLatestEventText(): string {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const {data, isLoading} = useGetHistoryInfiniteQuery({limit: 1});
  if (!data) {
    return t(isLoading ? 'common.loading' : 'common.unknown');
  }
  const event = data.pages[0]?.items[0];
  return event
    ? t('home.eventSummary', {
        event: t(`history.events.${event.type}`),
        time: formatDateTime(event.createdAt),
      })
    : t('home.none');
}

export function HomeFacts(): ReactNode {
  const {t} = useTranslation();
  const links = useAppSelector(selectActiveLinks);
  const guardiansText = links?.length
    ? t('home.guardianCount', {count: links.length})
    : t(links ? 'home.none' : 'common.unknown');
  return (
    <FactList
      facts={[
        useLocationFact(),
        {label: t('home.guardians'), value: guardiansText},
        {label: t('home.latestEvent'), value: useLatestEventText()},
      ]}
    />
  );
}
