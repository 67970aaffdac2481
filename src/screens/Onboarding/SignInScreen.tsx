import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {signInSchema} from '../../../domain/schemas/account';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {selectSession} from '../../core/session.slice';
import {useForm} from '../../hooks/useForm';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {useSignInMutation} from '../../services/auth.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {OnboardingLayout} from './OnboardingLayout';

export function SignInScreen({navigation}: RouteProps<'SignIn'>): ReactNode {
  const {t} = useTranslation();
  const {sessionManager} = useRuntime();
  const session = useAppSelector(selectSession);
  const signOutReason = session.status === 'signedOut' && session.reason;
  const [signIn] = useSignInMutation();
  const form = useForm({
    schema: signInSchema,
    initialValues: {email: '', password: ''},
    onSubmit: async input =>
      sessionManager.signIn(await signIn(input).unwrap()),
  });

  return (
    <OnboardingLayout>
      {signOutReason && (
        <Notice
          tone={signOutReason === 'expired' ? 'warning' : 'info'}
          title={t(`onboarding.signedOut.${signOutReason}.title`)}
          message={t(`onboarding.signedOut.${signOutReason}.message`)}
        />
      )}
      <Form form={form} submitLabel={t('onboarding.signIn')}>
        <FormField form={form} name="email" kind="email" />
        <FormField form={form} name="password" kind="password" isLast />
      </Form>
      <Button
        variant="secondary"
        label={t('onboarding.openSignUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant="link"
        label={t('onboarding.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', {email: form.values.email})
        }
      />
    </OnboardingLayout>
  );
}
