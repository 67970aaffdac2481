import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Link, LinkPermissions, Reachability} from '../../../domain/link';
import {AppText} from '../../components/AppText';
import {Chip, type ChipAppearance} from '../../components/Chip';
import {SplitRow} from '../../components/SplitRow';
import {ToggleRow} from '../../components/ToggleRow';
import {selectIsServerReachable} from '../../core/connection.slice';
import {useLinkUpdate} from '../../hooks/useLinkUpdate';
import {useAppSelector} from '../../hooks/useStore';
import {RemoveLinkButton} from '../common/RemoveLinkButton';

const REACHABILITY_CHIPS: Record<Reachability, ChipAppearance> = {
  app: {tone: 'success', icon: 'bell'},
  email: {tone: 'warning', icon: 'mail'},
  none: {tone: 'neutral', icon: 'bell-off'},
};

interface PermissionToggleProps {
  link: Link;
  permission: keyof LinkPermissions;
}

function PermissionToggle({
  link,
  permission,
}: PermissionToggleProps): ReactNode {
  const {t} = useTranslation();
  const [updateLink, isBusy] = useLinkUpdate(link.id);
  return (
    <ToggleRow
      label={t(`network.${permission}`)}
      subject={link.guardian.displayName}
      isOn={link[permission]}
      isBusy={isBusy}
      onToggle={isOn => updateLink({[permission]: isOn})}
    />
  );
}

export function GuardianItem({link}: {link: Link}): ReactNode {
  const {t} = useTranslation();
  const name = link.guardian.displayName;
  const reachability = useAppSelector(selectIsServerReachable)
    ? link.reachability
    : null;
  return (
    <>
      <SplitRow>
        <AppText variant="strong">{name}</AppText>
        {reachability && (
          <Chip
            {...REACHABILITY_CHIPS[reachability]}
            label={t(`network.reachability.${reachability}`)}
          />
        )}
      </SplitRow>
      {reachability && reachability !== 'app' && (
        <AppText variant="small">{t('network.reachabilityAdvice')}</AppText>
      )}
      <PermissionToggle link={link} permission="canSeeLocation" />
      <PermissionToggle link={link} permission="canSeeActivity" />
      <RemoveLinkButton linkId={link.id} name={name} textKey="network.remove" />
    </>
  );
}
