import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {userUpdateSchema} from '../../../domain/schemas/account';
import {AppText} from '../../components/AppText';
import {useForm} from '../../hooks/useForm';
import {useUpdateUserMutation} from '../../services/user.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {Screen} from '../common/Screen';
import {UserCard} from './UserCard';

function NoteForm({emergencyNote}: {emergencyNote: string}): ReactNode {
  const {t} = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({
    schema: userUpdateSchema,
    initialValues: {emergencyNote},
    onSubmit: input => updateUser(input).unwrap(),
  });
  return (
    <Form
      form={form}
      submitLabel={t('common.save')}
      closingMessage={t('settings.emergencyNote.saved')}>
      <AppText>{t('settings.emergencyNote.introduction')}</AppText>
      <FormField form={form} name="emergencyNote" kind="emergencyNote" />
      <AppText variant="small">
        {t('settings.emergencyNote.visibility')}
      </AppText>
    </Form>
  );
}

export function EmergencyNoteScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.emergencyNote.title')}>
      <UserCard>
        {user => <NoteForm emergencyNote={user.emergencyNote ?? ''} />}
      </UserCard>
    </Screen>
  );
}
