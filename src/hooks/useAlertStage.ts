import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../domain/time';
import {selectActiveLinks} from '../core/serverData/linkSelectors';
import {
  deriveAlertStage,
  type WearerAlertStage,
} from '../core/wearerAlertStage';
import type {WearerAlert} from '../core/wearerAlerts';
import {formatAckNames} from '../managers/alerts/formatAckNames';
import {useNow} from './useNow';
import {useAppSelector} from './useStore';

interface StageDescription {
  stage: WearerAlertStage;
  title: string;
  message: string;
}

export function useAlertStage(alert: WearerAlert): StageDescription {
  const {t} = useTranslation();
  const derivedStage = deriveAlertStage(alert, useNow(SECOND_MS));
  const guardianCount = useAppSelector(selectActiveLinks)?.length;
  // Without the server, only the cached links show that retries will alert nobody.
  const stage =
    derivedStage === 'unconfirmed' && guardianCount === 0
      ? 'noGuardian'
      : derivedStage;
  const textOptions = {
    context: alert.type === 'test' ? 'test' : undefined,
    names: alert.serverAlert ? formatAckNames(alert.serverAlert) : '',
  };
  return {
    stage,
    title: t(`wearerAlert.stages.${stage}.title`, textOptions),
    message: t(`wearerAlert.stages.${stage}.message`, textOptions),
  };
}
