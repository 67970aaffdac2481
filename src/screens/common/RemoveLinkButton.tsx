import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmButton} from '../../components/ConfirmButton';
import {useLinkUpdate} from '../../hooks/useLinkUpdate';

interface RemoveLinkButtonProps {
  linkId: string;
  /** The name of the user at the other end of the link. */
  name: string;
  textKey: 'network.remove' | 'wearers.leave';
}

export function RemoveLinkButton({
  linkId,
  name,
  textKey,
}: RemoveLinkButtonProps): ReactNode {
  const {t} = useTranslation();
  const [updateLink, isBusy] = useLinkUpdate(linkId);
  return (
    <ConfirmButton
      variant="dangerLink"
      label={t(`${textKey}.label`)}
      subject={name}
      isBusy={isBusy}
      question={t(`${textKey}.question`, {name})}
      explanation={t(`${textKey}.explanation`)}
      choices={[
        {
          variant: 'danger',
          label: t(`${textKey}.confirm`),
          onPress: () => updateLink({status: 'removed'}),
        },
      ]}
    />
  );
}
