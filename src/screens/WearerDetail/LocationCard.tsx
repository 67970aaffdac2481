import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Wearer} from '../../../domain/wearer';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {selectWearerEmergency} from '../../core/urgentAlerts';
import {useAppSelector} from '../../hooks/useStore';
import {COLORS} from '../../theme';
import {PositionCard} from '../common/PositionCard';

export function LocationCard({wearer}: {wearer: Wearer}): ReactNode {
  const {t} = useTranslation();
  const alert = useAppSelector(state =>
    selectWearerEmergency(state, wearer.id),
  );
  const position = wearer.position ?? alert?.position;
  if (position) {
    return (
      <PositionCard
        position={position}
        wearerName={wearer.displayName}
        markerColor={alert ? COLORS.danger : COLORS.primary}
      />
    );
  }
  const permittedCause = wearer.locationSharing ? 'noFix' : 'sharingOff';
  const cause = wearer.canSeeLocation ? permittedCause : 'hidden';
  return (
    <Card>
      <EmptyState
        icon="map-pin-off"
        tone="neutral"
        title={t(`wearers.location.${cause}`)}
        message={t('wearers.location.explanation')}
      />
    </Card>
  );
}
