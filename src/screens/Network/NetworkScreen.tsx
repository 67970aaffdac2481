import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ACTIVE_GUARDIANS, type Link} from '../../../domain/link';
import {AppText} from '../../components/AppText';
import {Card, Divider} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {selectIsSharingLocation} from '../../core/location.slice';
import {
  selectActiveLinks,
  selectPendingLinks,
} from '../../core/serverData/linkSelectors';
import {useRefresh} from '../../hooks/useRefresh';
import {useWearerManagers} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';
import {useLayout} from '../../theme/layout';
import {ServerDataLoadState} from '../common/LoadState';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';
import {CodeCard} from './CodeCard';
import {GuardianItem} from './GuardianItem';
import {RequestItem} from './RequestItem';

function Requests({isFull}: {isFull: boolean}): ReactNode {
  const {t} = useTranslation();
  const pendingLinks = useAppSelector(selectPendingLinks);
  return (
    <>
      {isFull && (
        <Notice
          tone="warning"
          title={t('network.limit.title', {maxCount: MAX_ACTIVE_GUARDIANS})}
          message={t('network.limit.message')}
        />
      )}
      {pendingLinks.length > 0 && (
        <Card title={t('network.requests')}>
          {pendingLinks.map((link, index) => (
            <Fragment key={link.id}>
              {index > 0 && <Divider />}
              <RequestItem link={link} canApprove={!isFull} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

function GuardiansCard({links}: {links: Link[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isSharing = useAppSelector(selectIsSharingLocation);
  return (
    <Card
      title={t('network.guardians', {
        activeCount: links.length,
        maxCount: MAX_ACTIVE_GUARDIANS,
      })}>
      {links.length === 0 && (
        <EmptyState
          icon="users"
          title={t('network.empty.title')}
          message={t('network.empty.message')}
        />
      )}
      {links.map((link, index) => (
        <Fragment key={link.id}>
          {index > 0 && <Divider />}
          <GuardianItem link={link} />
        </Fragment>
      ))}
      {!isSharing && links.some(link => link.canSeeLocation) && (
        <Notice
          tone="info"
          title={t('network.sharingOff.title')}
          message={t('network.sharingOff.message')}
          action={{
            label: t('network.sharingOff.open'),
            onPress: () => navigation.navigate('LocationSharing'),
          }}
        />
      )}
    </Card>
  );
}

function TestAlertCard(): ReactNode {
  const {t} = useTranslation();
  const {raiseAlert} = useWearerManagers().alertManager;
  return (
    <Card title={t('alert.titles.test')}>
      <AppText>{t('network.test.introduction')}</AppText>
      <ConfirmButton
        variant="secondary"
        icon="bell-ring"
        label={t('network.test.label')}
        question={t('network.test.question')}
        explanation={t('network.test.explanation')}
        choices={[
          {label: t('network.test.confirm'), onPress: () => raiseAlert('test')},
        ]}
      />
    </Card>
  );
}

export function NetworkScreen(): ReactNode {
  const {t} = useTranslation();
  const activeLinks = useAppSelector(selectActiveLinks);
  const {isCompact} = useLayout();
  const activeCount = activeLinks?.length ?? 0;
  const requests = <Requests isFull={activeCount >= MAX_ACTIVE_GUARDIANS} />;
  return (
    <Screen title={t('network.title')} refresh={useRefresh()}>
      <ProblemNotices problems={['offline']} />
      {/* The code would push a request off the first screenful. */}
      {isCompact && requests}
      <CodeCard />
      {!isCompact && requests}
      {activeLinks ? (
        <GuardiansCard links={activeLinks} />
      ) : (
        <Card>
          <ServerDataLoadState />
        </Card>
      )}
      {activeCount > 0 && <TestAlertCard />}
    </Screen>
  );
}
