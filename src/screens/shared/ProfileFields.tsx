import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FormController} from '../../hooks/useForm';
import {FormField} from './FormField';

export function ProfileFields<
  Values extends Record<'displayName' | 'phone', string>,
>({form}: {form: FormController<Values>}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        kind="name"
        label={t('fields.displayName')}
      />
      <FormField
        form={form}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
      />
    </>
  );
}
