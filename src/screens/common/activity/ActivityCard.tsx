import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ACTIVITY_DAY_COUNT} from '../../../../domain/activity';
import {summarizeActivity} from '../../../../domain/activityDays';
import {MINUTE_MS} from '../../../../domain/time';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useNow} from '../../../hooks/useNow';
import {useRuntime} from '../../../hooks/useRuntime';
import {useGetActivityQuery} from '../../../services/events.api';
import {LoadState} from '../LoadState';
import {ActivityChart} from './ActivityChart';

/** `wearerId` defaults to the signed-in wearer. */
export function ActivityCard({wearerId}: {wearerId?: string}): ReactNode {
  const {t} = useTranslation();
  const timeZone = useRuntime().platform.device.getTimeZone();
  const currentMinute = Math.floor(useNow() / MINUTE_MS);
  const query = useGetActivityQuery({wearerId});
  const activity = query.currentData;
  const days = useMemo(
    () =>
      activity &&
      summarizeActivity(activity, currentMinute * MINUTE_MS, timeZone),
    [activity, currentMinute, timeZone],
  );
  const hasActivity = days?.some(day => day.armedMs > 0 || day.fallCount > 0);
  return (
    <Card title={t('activity.title', {dayCount: ACTIVITY_DAY_COUNT})}>
      {days ? (
        <AppText variant="small">
          {t(hasActivity ? 'activity.description' : 'activity.empty')}
        </AppText>
      ) : (
        <LoadState query={query} />
      )}
      {days && hasActivity && <ActivityChart days={days} />}
    </Card>
  );
}
