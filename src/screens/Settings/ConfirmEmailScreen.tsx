import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {emailConfirmationSchema} from '../../../domain/schemas/account';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {showToast} from '../../components/ToastHost';
import {useAction} from '../../hooks/useAction';
import {useForm} from '../../hooks/useForm';
import {
  useConfirmEmailMutation,
  useRequestEmailCodeMutation,
} from '../../services/user.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {Screen} from '../common/Screen';
import {UserCard} from './UserCard';

function CodeForm(): ReactNode {
  const {t} = useTranslation();
  const [confirmEmail] = useConfirmEmailMutation();
  const form = useForm({
    schema: emailConfirmationSchema,
    initialValues: {code: ''},
    onSubmit: input => confirmEmail(input).unwrap(),
  });
  return (
    <Form
      form={form}
      submitLabel={t('settings.email.submit')}
      closingMessage={t('checklist.passed.email')}>
      <FormField form={form} name="code" kind="verificationCode" isLast />
    </Form>
  );
}

export function ConfirmEmailScreen(): ReactNode {
  const {t} = useTranslation();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [requestCode, isRequesting] = useAction(async () => {
    await requestEmailCode().unwrap();
    // The first request reveals the code field, which a toast could cover.
    if (isCodeSent) {
      showToast('info', t('settings.email.codeSent'));
    }
    setIsCodeSent(true);
  });
  return (
    <Screen title={t('settings.email.title')}>
      <UserCard>
        {({email}) => (
          <>
            {!isCodeSent && (
              <AppText>
                {t('checklist.problems.emailUnconfirmed.message')}
              </AppText>
            )}
            <AppText variant="strong">
              {t(
                isCodeSent
                  ? 'settings.email.enterCode'
                  : 'settings.email.introduction',
                {email},
              )}
            </AppText>
            {isCodeSent && <CodeForm />}
            <Button
              variant={isCodeSent ? 'link' : 'primary'}
              label={t(
                isCodeSent ? 'fields.requestNewCode' : 'fields.requestCode',
              )}
              isBusy={isRequesting}
              onPress={requestCode}
            />
          </>
        )}
      </UserCard>
    </Screen>
  );
}
