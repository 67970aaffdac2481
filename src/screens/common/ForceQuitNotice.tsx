import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useRuntime} from '../../hooks/useRuntime';

/** iOS does not relaunch a force-quit app for a Bluetooth event. */
export function ForceQuitNotice(): ReactNode {
  const {t} = useTranslation();
  return (
    useRuntime().platform.device.os === 'ios' && (
      <Notice
        tone="info"
        icon="smartphone"
        title={t('checklist.forceQuit.title')}
        message={t('checklist.forceQuit.message')}
      />
    )
  );
}
