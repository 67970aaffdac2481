import type {ReactNode} from 'react';
import type {Problem} from '../../../domain/protection';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {IconText} from '../../components/IconText';
import {useProblemNotice} from '../../hooks/useProblemNotice';

export function ProblemItem({problem}: {problem: Problem}): ReactNode {
  const {tone, icon, title, message, action} = useProblemNotice(problem);
  return (
    <>
      <Divider />
      <IconText icon={icon} tone={tone} variant="strong" text={title} />
      <AppText variant="small">{message}</AppText>
      <Button
        variant={tone === 'danger' ? 'primary' : 'secondary'}
        size="small"
        {...action}
      />
    </>
  );
}
