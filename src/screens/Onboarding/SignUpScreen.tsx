import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {signUpSchema} from '../../../domain/schemas/account';
import {ROLES} from '../../../domain/user';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ChoiceRow} from '../../components/ChoiceRow';
import {FieldError} from '../../components/FieldError';
import {RadioGroup} from '../../components/RadioGroup';
import {useForm} from '../../hooks/useForm';
import {usePhoneNormalizer} from '../../hooks/usePhoneNormalizer';
import {useRuntime} from '../../hooks/useRuntime';
import type {RouteProps} from '../../navigation/routes';
import {useSignUpMutation} from '../../services/auth.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {OnboardingLayout} from './OnboardingLayout';

export function SignUpScreen({navigation}: RouteProps<'SignUp'>): ReactNode {
  const {t, i18n} = useTranslation();
  const {sessionManager, platform} = useRuntime();
  const normalizePhone = usePhoneNormalizer();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    schema: signUpSchema,
    initialValues: {
      displayName: '',
      phone: '',
      email: '',
      password: '',
      role: '',
      consent: false,
    },
    prepareInput: values => ({
      ...values,
      phone: normalizePhone(values.phone),
      language: i18n.language,
      timeZone: platform.device.getTimeZone(),
    }),
    onSubmit: async input =>
      sessionManager.signIn(await signUp(input).unwrap(), {isNewAccount: true}),
  });

  return (
    <OnboardingLayout
      title={t('onboarding.signUp.title')}
      onBack={() => navigation.goBack()}>
      <Form form={form} submitLabel={t('onboarding.signUp.submit')}>
        <FormField form={form} name="displayName" kind="displayName" />
        <FormField form={form} name="phone" kind="phone" />
        <FormField form={form} name="email" kind="email" />
        <FormField form={form} name="password" kind="initialPassword" />
        <AppText variant="strong">{t('onboarding.signUp.role')}</AppText>
        <RadioGroup
          firstOptionRef={input => form.registerInput('role', input)}
          label={t('onboarding.signUp.role')}
          options={ROLES.map(role => ({
            value: role,
            label: t(`onboarding.roles.${role}.label`),
            description: t(`onboarding.roles.${role}.description`),
          }))}
          value={form.values.role}
          onChange={role => form.setValue('role', role)}
        />
        <FieldError
          message={form.getError('role') && t('onboarding.signUp.roleRequired')}
        />
        <AppText variant="small">{t('onboarding.signUp.roleHint')}</AppText>
        <Button
          variant="link"
          label={t('onboarding.signUp.readTerms')}
          icon="file-text"
          onPress={() => navigation.navigate('Terms')}
        />
        <ChoiceRow
          ref={input => form.registerInput('consent', input)}
          role="checkbox"
          label={t('onboarding.signUp.consent')}
          isChecked={form.values.consent}
          onPress={() => form.setValue('consent', !form.values.consent)}
        />
        <FieldError message={form.getError('consent')} />
      </Form>
    </OnboardingLayout>
  );
}
