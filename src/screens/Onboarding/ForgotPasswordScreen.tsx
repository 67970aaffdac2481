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
import {useForm} from '../../hooks/useForm';
import {useRuntime} from '../../hooks/useRuntime';
import type {RouteProps} from '../../navigation/routes';
import {
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} from '../../services/auth.api';
import {Form} from '../shared/Form';
import {FormField} from '../shared/FormField';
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
      <FormField
        form={form}
        name="email"
        kind="email"
        label={t('fields.email')}
        isLast
      />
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
      <FormField
        form={form}
        name="code"
        kind="verificationCode"
        label={t('fields.verificationCode')}
      />
      <FormField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('fields.newPassword')}
        isLast
      />
    </Form>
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
        <>
          <NewPasswordForm email={email} delivery={delivery} />
          <Button
            variant="link"
            label={t('fields.requestNewCode')}
            onPress={() => setProgress({email})}
          />
        </>
      ) : (
        <CodeRequestForm email={email} onRequested={setProgress} />
      )}
    </OnboardingLayout>
  );
}
