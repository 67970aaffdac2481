import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listVestProblems, type VestHealth} from '../../../domain/vestProblems';
import {Notice} from '../../components/Notice';

export function VestProblemNotices({vest}: {vest: VestHealth}): ReactNode {
  const {t} = useTranslation();
  return listVestProblems(vest).map(problem => (
    <Notice
      key={problem}
      tone={problem === 'battery_low' ? 'warning' : 'danger'}
      title={t(`vest.problems.${problem}.advice`)}
    />
  ));
}
