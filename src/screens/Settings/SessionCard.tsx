import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {Notice} from '../../components/Notice';
import {selectRole} from '../../core/protection';
import {selectUser} from '../../core/serverData/selectors';
import {selectPairedVest} from '../../core/vest.slice';
import {useAction} from '../../hooks/useAction';
import {useAccountManagers, useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';

/** Mounts with the dialog, because the length of the queue is not in the store. */
function SignOutWarnings(): ReactNode {
  const {t} = useTranslation();
  const isArmed = useAppSelector(selectPairedVest)?.armed;
  const queuedItemCount =
    useAccountManagers().wearer?.getQueuedItemCount() ?? 0;
  return (
    <>
      {isArmed && <Notice tone="warning" title={t('settings.signOut.armed')} />}
      {queuedItemCount > 0 && (
        <Notice
          tone="warning"
          title={t('settings.signOut.queued', {count: queuedItemCount})}
        />
      )}
    </>
  );
}

export function SessionCard(): ReactNode {
  const {t} = useTranslation();
  const {sessionManager, platform} = useRuntime();
  const role = useAppSelector(selectRole);
  const user = useAppSelector(selectUser);
  const [deleteAccount, isDeleting] = useAction(sessionManager.deleteAccount);
  return (
    <Card>
      {user && (
        <AppText variant="small" isCentered>
          {t(`settings.signedInAs.${role}`, {email: user.email})}
        </AppText>
      )}
      <ConfirmButton
        variant="secondary"
        icon="log-out"
        label={t('settings.signOut.label')}
        question={t('settings.signOut.question')}
        explanation={t(`settings.signOut.${role}`)}
        choices={[
          {
            variant: 'danger',
            label: t('settings.signOut.confirm'),
            onPress: sessionManager.signOut,
          },
        ]}>
        <SignOutWarnings />
      </ConfirmButton>
      <ConfirmButton
        variant="dangerLink"
        label={t('settings.delete.label')}
        isBusy={isDeleting}
        question={t('settings.delete.question')}
        explanation={t(`settings.delete.${role}`)}
        choices={[
          {
            variant: 'danger',
            label: t('settings.delete.confirm'),
            onPress: deleteAccount,
          },
        ]}
      />
      <AppText variant="small" isCentered>
        {t('settings.version', {version: platform.device.appVersion})}
      </AppText>
    </Card>
  );
}
