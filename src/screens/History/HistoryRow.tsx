import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {WearerEvent} from '../../../domain/event';
import {AppText} from '../../components/AppText';
import {CardSegment, Divider} from '../../components/Card';
import {selectWearers} from '../../core/serverData/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {COLORS, SPACING} from '../../theme';
import {EventRow} from '../common/EventRow';

interface HistoryRowProps {
  event: WearerEvent;
  previousEvent: WearerEvent | undefined;
}

export const HistoryRow = memo(function HistoryRow({
  event,
  previousEvent,
}: HistoryRowProps): ReactNode {
  const {formatDay, formatTime} = useTimeFormat();
  const wearerName = useAppSelector(
    state =>
      selectWearers(state)?.find(({id}) => id === event.wearerId)?.displayName,
  );
  const day = formatDay(event.createdAt);
  const startsDay =
    !previousEvent || formatDay(previousEvent.createdAt) !== day;
  return (
    <CardSegment position="middle">
      {startsDay && <Divider />}
      {startsDay && (
        <AppText
          role="heading"
          aria-level={2}
          variant="strong"
          color={COLORS.primary}
          style={styles.day}>
          {day}
        </AppText>
      )}
      <EventRow
        event={event}
        formattedTime={formatTime(event.createdAt)}
        wearerName={wearerName}
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({day: {marginTop: SPACING.md}});
