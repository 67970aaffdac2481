import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/Button';
import {useAppNavigation} from '../../navigation/routes';

export function HomeButton(
  overrides: Partial<Pick<ButtonProps, 'label' | 'variant'>>,
): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('common.goHome')}
      onPress={() => navigation.popTo('Home')}
      {...overrides}
    />
  );
}
