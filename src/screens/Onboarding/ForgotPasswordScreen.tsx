import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  passwordResetSchema,
  resetCodeRequestSchema,
} from '../../../domain/schemas/account';
import type {ResetCodeDelivery} from '../../../domain/user';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/ToastHost';
import {useAction} from '../../hooks/useAction';
import {useForm} from '../../hooks/useForm';
import {useRuntime} from '../../hooks/useRuntime';
import type {RouteProps} from '../../navigation/routes';
import {
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} from '../../services/auth.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {OnboardingLayout} from './OnboardingLayout';

/** `delivery` is set once a code has been requested. */
type ResetProgress = {email: string} & Partial<ResetCodeDelivery>;

interface CodeRequestFormProps {
  email: string;
  onRequested: (progress: ResetProgress) => void;
}

function CodeRequestForm({
  email,
  onRequested,
}: CodeRequestFormProps): ReactNode {
  const {t} = useTranslation();
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useForm({
    schema: resetCodeRequestSchema,
    initialValues: {email},
    onSubmit: async input =>
      onRequested({...input, ...(await requestResetCode(input).unwrap())}),
  });
  return (
    <Form form={form} submitLabel={t('fields.requestCode')}>
      <AppText>{t('onboarding.reset.introduction')}</AppText>
      <FormField form={form} name="email" kind="email" isLast />
    </Form>
  );
}

function NewPasswordForm({
  email,
  delivery,
}: Required<ResetProgress>): ReactNode {
  const {t} = useTranslation();
  const {sessionManager} = useRuntime();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: {code: '', newPassword: ''},
    prepareInput: values => ({...values, email}),
    onSubmit: async input =>
      sessionManager.signIn(await resetPassword(input).unwrap()),
  });
  return (
    <Form form={form} submitLabel={t('onboarding.reset.submit')}>
      <Notice
        tone="info"
        title={t(`onboarding.reset.${delivery}.title`)}
        message={t(`onboarding.reset.${delivery}.message`, {email})}
      />
      <FormField form={form} name="code" kind="verificationCode" />
      <FormField form={form} name="newPassword" kind="newPassword" isLast />
    </Form>
  );
}

function ResendButton({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const [requestResetCode] = useRequestResetCodeMutation();
  const [resendCode, isBusy] = useAction(async () => {
    await requestResetCode({email}).unwrap();
    showToast('info', t('settings.email.codeSent'));
  });
  return (
    <Button
      variant="link"
      label={t('fields.requestNewCode')}
      isBusy={isBusy}
      onPress={resendCode}
    />
  );
}

export function ForgotPasswordScreen({
  navigation,
  route,
}: RouteProps<'ForgotPassword'>): ReactNode {
  const {t} = useTranslation();
  const [{email, delivery}, setProgress] = useState<ResetProgress>(
    route.params,
  );
  return (
    <OnboardingLayout
      title={t('onboarding.reset.title')}
      onBack={() => navigation.goBack()}>
      {delivery ? (
        <NewPasswordForm email={email} delivery={delivery} />
      ) : (
        <CodeRequestForm email={email} onRequested={setProgress} />
      )}
      {delivery === 'email' && <ResendButton email={email} />}
    </OnboardingLayout>
  );
}
