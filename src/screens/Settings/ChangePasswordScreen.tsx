import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {passwordChangeSchema} from '../../../domain/schemas/account';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useForm} from '../../hooks/useForm';
import {useChangePasswordMutation} from '../../services/user.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {Screen} from '../common/Screen';

export function ChangePasswordScreen(): ReactNode {
  const {t} = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: {currentPassword: '', newPassword: ''},
    onSubmit: input => changePassword(input).unwrap(),
  });
  return (
    <Screen title={t('fields.password')}>
      <Card>
        <Form
          form={form}
          submitLabel={t('settings.password.change')}
          closingMessage={t('settings.password.changed')}>
          <FormField
            form={form}
            name="currentPassword"
            kind="currentPassword"
          />
          <FormField form={form} name="newPassword" kind="newPassword" isLast />
          <AppText>{t('settings.password.warning')}</AppText>
        </Form>
      </Card>
    </Screen>
  );
}
