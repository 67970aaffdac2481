import type {ReactNode} from 'react';
import {listProblems, type Problem} from '../../../domain/protection';
import {Notice} from '../../components/Notice';
import {selectChecklist, selectProtection} from '../../core/protection';
import {useProblemNotice} from '../../hooks/useProblemNotice';
import {useAppSelector} from '../../hooks/useStore';

function ProblemNotice({problem}: {problem: Problem}): ReactNode {
  return <Notice {...useProblemNotice(problem)} />;
}

/** Shows those of `problems` that the checklist currently reports. */
export function ProblemNotices({problems}: {problems: Problem[]}): ReactNode {
  return listProblems(useAppSelector(selectChecklist))
    .filter(problem => problems.includes(problem))
    .map(problem => <ProblemNotice key={problem} problem={problem} />);
}

/** Omits `vestFault`, for which VestProblemNotices names each fault. */
export function UrgentProblemNotices(): ReactNode {
  const {urgentProblems} = useAppSelector(selectProtection);
  return (
    <ProblemNotices
      problems={urgentProblems.filter(problem => problem !== 'vestFault')}
    />
  );
}
