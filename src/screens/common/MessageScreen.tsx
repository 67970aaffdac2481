import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {HomeButton} from './HomeButton';
import {Screen} from './Screen';

interface MessageScreenProps {
  title: string;
  children: ReactNode;
}

/** A Screen whose only content is a state, followed by the button to Home. */
export function MessageScreen({
  title,
  children,
}: MessageScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <Card>
        {children}
        <HomeButton />
      </Card>
    </Screen>
  );
}
