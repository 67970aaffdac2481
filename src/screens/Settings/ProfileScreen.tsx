import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {userUpdateSchema} from '../../../domain/schemas/account';
import type {User} from '../../../domain/user';
import {useForm} from '../../hooks/useForm';
import {usePhoneNormalizer} from '../../hooks/usePhoneNormalizer';
import {useUpdateUserMutation} from '../../services/user.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {Screen} from '../common/Screen';
import {UserCard} from './UserCard';

function ProfileForm({user}: {user: User}): ReactNode {
  const {t} = useTranslation();
  const normalizePhone = usePhoneNormalizer();
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({
    schema: userUpdateSchema,
    initialValues: {displayName: user.displayName, phone: user.phone ?? ''},
    prepareInput: values => ({...values, phone: normalizePhone(values.phone)}),
    onSubmit: input => updateUser(input).unwrap(),
  });
  return (
    <Form
      form={form}
      submitLabel={t('common.save')}
      closingMessage={t('settings.profileSaved')}>
      <FormField form={form} name="displayName" kind="displayName" />
      <FormField form={form} name="phone" kind="phone" isLast />
    </Form>
  );
}

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.profile')}>
      <UserCard>{user => <ProfileForm user={user} />}</UserCard>
    </Screen>
  );
}
