import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ToggleRow} from '../../components/ToggleRow';
import {selectPairedVest} from '../../core/vest.slice';
import {useAction} from '../../hooks/useAction';
import {useWearerManagers} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';

/** Moves only once the vest has confirmed the new state. */
export function ArmToggle({label}: {label: string}): ReactNode {
  const {t} = useTranslation();
  const vest = useAppSelector(selectPairedVest);
  const [setVestArmed, isBusy] = useAction(
    useWearerManagers().vestManager.setVestArmed,
    t('vest.commandFailed'),
  );
  return (
    <ToggleRow
      label={label}
      isOn={vest?.armed ?? false}
      isBusy={isBusy}
      onToggle={setVestArmed}
    />
  );
}
