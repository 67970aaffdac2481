import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Link} from '../../../domain/link';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SplitRow} from '../../components/SplitRow';
import {selectPendingLinks} from '../../core/serverData/linkSelectors';
import {useLinkUpdate} from '../../hooks/useLinkUpdate';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';

function PendingRequest({link}: {link: Link}): ReactNode {
  const {t} = useTranslation();
  const {formatAge} = useTimeFormat();
  const [updateLink, isBusy] = useLinkUpdate(link.id);
  const description = t('join.requests.sent', {age: formatAge(link.createdAt)});
  return (
    <SplitRow>
      <AppText>{description}</AppText>
      <Button
        variant="link"
        label={t('join.requests.withdraw')}
        subject={description}
        isBusy={isBusy}
        onPress={() => updateLink({status: 'removed'})}
      />
    </SplitRow>
  );
}

export function PendingRequestsCard(): ReactNode {
  const {t} = useTranslation();
  const links = useAppSelector(selectPendingLinks);
  return (
    links.length > 0 && (
      <Card title={t('join.requests.title')}>
        <AppText variant="small">{t('join.requests.explanation')}</AppText>
        {links.map(link => (
          <PendingRequest key={link.id} link={link} />
        ))}
      </Card>
    )
  );
}
