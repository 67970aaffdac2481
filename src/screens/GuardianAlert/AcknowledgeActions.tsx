import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Alert} from '../../../domain/alert';
import {Button} from '../../components/Button';
import {selectIsAlertSounding} from '../../core/announcements.slice';
import {useGuardianManager} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {useAlertAction} from './useAlertAction';

export function AcknowledgeActions({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation();
  const {markAlertSeen} = useGuardianManager();
  const [submitAction, isBusy] = useAlertAction();
  const isSounding = useAppSelector(state =>
    selectIsAlertSounding(state, alert.id),
  );
  return (
    <>
      {isSounding && (
        <Button
          variant="dark"
          size="small"
          icon="volume-x"
          label={t('alert.stopSound')}
          onPress={() => markAlertSeen(alert.id)}
        />
      )}
      <Button
        variant={alert.type === 'test' ? 'primary' : 'danger'}
        size="large"
        label={t('guardianAlert.acknowledge')}
        caption={t(
          alert.type === 'test'
            ? 'guardianAlert.testCaption'
            : 'guardianAlert.acknowledgeCaption',
        )}
        isBusy={isBusy}
        onPress={() => submitAction({alertId: alert.id, action: 'ack'})}
      />
    </>
  );
}
