import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCoordinates, type Position} from '../../../domain/position';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {showToast} from '../../components/ToastHost';
import {Touchable} from '../../components/Touchable';
import {useRuntime} from '../../hooks/useRuntime';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {SPACING} from '../../theme';

interface PositionCardProps {
  position: Position;
  wearerName: string;
  markerColor: string;
}

export function PositionCard({
  position,
  wearerName,
  markerColor,
}: PositionCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const {PositionMap, sharing} = useRuntime().platform;
  const coordinates = formatCoordinates(position);
  return (
    <Card style={styles.card}>
      {PositionMap && (
        <View style={styles.map}>
          <PositionMap
            position={position}
            markerColor={markerColor}
            accessibilityLabel={t('location.mapLabel', {name: wearerName})}
          />
        </View>
      )}
      <View style={styles.caption}>
        <View style={styles.labels}>
          <AppText variant={PositionMap ? 'smallStrong' : 'title'} selectable>
            {coordinates}
          </AppText>
          <AppText variant="small">
            {t('location.fixDetails', {
              accuracyM: Math.ceil(position.accuracyM),
              time: formatDateTime(position.recordedAt),
            })}
          </AppText>
        </View>
        <Touchable
          labels={[t('location.copyCoordinates')]}
          style={styles.copyButton}
          onPress={() => {
            sharing.copyText(coordinates);
            showToast('info', t('location.coordinatesCopied'));
          }}>
          <Icon name="copy" />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  map: {height: 200},
  caption: {
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  labels: {flex: 1, justifyContent: 'center'},
  copyButton: {alignItems: 'center', justifyContent: 'center'},
});
