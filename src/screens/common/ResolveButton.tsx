import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ALERT_OUTCOMES, type AlertOutcome} from '../../../domain/alert';
import {Button} from '../../components/Button';
import {ConfirmButton} from '../../components/ConfirmButton';

interface ResolveButtonProps {
  isTest: boolean;
  isBusy?: boolean;
  onResolve: (outcome: AlertOutcome) => void;
}

export function ResolveButton({
  isTest,
  isBusy,
  onResolve,
}: ResolveButtonProps): ReactNode {
  const {t} = useTranslation();
  const appearance = {variant: 'secondary', icon: 'check', isBusy} as const;
  return isTest ? (
    <Button
      {...appearance}
      label={t('alert.endTest')}
      onPress={() => onResolve('false_alarm')}
    />
  ) : (
    <ConfirmButton
      {...appearance}
      label={t('alert.resolve.label')}
      question={t('alert.resolve.question')}
      explanation={t('alert.resolve.explanation')}
      dismissLabel={t('alert.keepOpen')}
      choices={ALERT_OUTCOMES.map(outcome => ({
        label: t(`alert.resolve.${outcome}`),
        onPress: () => onResolve(outcome),
      }))}
    />
  );
}
