import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listVestProblems, type VestHealth} from '../../../domain/vestProblems';
import {Notice} from '../../components/Notice';
import {useAppNavigation} from '../../navigation/routes';

export function VestProblemNotices({vest}: {vest: VestHealth}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const supportAction = {
    label: t('support.contact'),
    onPress: () => navigation.navigate('ContactSupport'),
  };
  return listVestProblems(vest).map(problem => (
    <Notice
      key={problem}
      tone={problem === 'battery_low' ? 'warning' : 'danger'}
      title={t(`vest.problems.${problem}.advice`)}
      action={problem.startsWith('fault_') ? supportAction : undefined}
    />
  ));
}
