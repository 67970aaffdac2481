import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Link, LinkPermissions} from '../../../domain/link';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {SplitRow} from '../../components/SplitRow';
import {ToggleRow} from '../../components/ToggleRow';
import {useLinkUpdate} from '../../hooks/useLinkUpdate';

const PERMISSION_NAMES = ['canSeeLocation', 'canSeeActivity'] as const;

interface RequestItemProps {
  link: Link;
  canApprove: boolean;
}

export function RequestItem({link, canApprove}: RequestItemProps): ReactNode {
  const {t} = useTranslation();
  const {displayName: name, phone} = link.guardian;
  const [approveLink, isApproving] = useLinkUpdate(link.id);
  const [declineLink, isDeclining] = useLinkUpdate(link.id);
  const [permissions, setPermissions] = useState<LinkPermissions>({
    canSeeLocation: false,
    canSeeActivity: false,
  });
  const declineButton = (
    <Button
      variant="secondary"
      label={t('network.decline')}
      subject={name}
      isBusy={isDeclining}
      onPress={() => declineLink({status: 'declined'})}
    />
  );

  return (
    <>
      <SplitRow>
        <AppText variant="strong">{name}</AppText>
        {/* Anyone who has the code can ask under a familiar name. */}
        {phone !== null && (
          <AppText variant="small">
            {formatIncompletePhoneNumber(phone)}
          </AppText>
        )}
      </SplitRow>
      {canApprove ? (
        <>
          {PERMISSION_NAMES.map(permission => (
            <ToggleRow
              key={permission}
              label={t(`network.${permission}`)}
              subject={name}
              isOn={permissions[permission]}
              onToggle={isOn =>
                setPermissions({...permissions, [permission]: isOn})
              }
            />
          ))}
          <ButtonRow>
            {declineButton}
            <Button
              label={t('network.approve')}
              subject={name}
              isBusy={isApproving}
              onPress={() => approveLink({status: 'active', ...permissions})}
            />
          </ButtonRow>
        </>
      ) : (
        declineButton
      )}
    </>
  );
}
