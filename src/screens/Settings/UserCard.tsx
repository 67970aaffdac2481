import type {ReactNode} from 'react';
import type {User} from '../../../domain/user';
import {Card} from '../../components/Card';
import {selectUser} from '../../core/serverData/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {ServerDataLoadState} from '../common/LoadState';

interface UserCardProps {
  title?: string;
  children: (user: User) => ReactNode;
}

/** A Card whose content needs the signed-in user's record. */
export function UserCard({title, children}: UserCardProps): ReactNode {
  const user = useAppSelector(selectUser);
  return (
    <Card title={title}>{user ? children(user) : <ServerDataLoadState />}</Card>
  );
}
