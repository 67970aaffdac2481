import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {linkRequestSchema} from '../../../domain/schemas/link';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {selectLinks} from '../../core/serverData/selectors';
import {useForm} from '../../hooks/useForm';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';
import {useRequestLinkMutation} from '../../services/links.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {HomeButton} from '../common/HomeButton';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';

const REQUEST_APPEARANCES = {
  pending: {icon: 'hourglass', tone: 'info'},
  approved: {icon: 'check', tone: 'success'},
  declined: {icon: 'x', tone: 'neutral'},
} as const;

function RequestStatus({linkId}: {linkId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const links = useAppSelector(selectLinks);
  const link = links?.find(({id}) => id === linkId);
  const unapprovedStatus = links && !link ? 'declined' : 'pending';
  const status = link?.wearer ? 'approved' : unapprovedStatus;
  return (
    <Card>
      <EmptyState
        {...REQUEST_APPEARANCES[status]}
        title={t(`join.${status}.title`, {
          name: link?.wearer?.displayName ?? '',
        })}
        message={t(`join.${status}.message`)}
      />
      {status !== 'declined' && (
        <ProblemNotices problems={['guardianAlarmDenied']} />
      )}
      <HomeButton />
      <Button
        variant="link"
        label={t('join.enterAnother')}
        onPress={() => navigation.replace('Join')}
      />
    </Card>
  );
}

export function JoinScreen(): ReactNode {
  const {t} = useTranslation();
  const [requestLink, {data: link}] = useRequestLinkMutation();
  const form = useForm({
    schema: linkRequestSchema,
    initialValues: {code: ''},
    onSubmit: input => requestLink(input).unwrap(),
  });
  return (
    <Screen title={t('join.title')}>
      {link ? (
        <RequestStatus linkId={link.id} />
      ) : (
        <Card title={t('join.heading')}>
          <AppText>{t('join.introduction')}</AppText>
          <Form form={form} submitLabel={t('join.submit')}>
            <FormField form={form} name="code" kind="wearerCode" isLast />
          </Form>
          <HomeButton variant="link" label={t('common.notNow')} />
        </Card>
      )}
    </Screen>
  );
}
