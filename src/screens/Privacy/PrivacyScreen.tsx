import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeGuardianAccess} from '../../../domain/guardianAccess';
import type {Link} from '../../../domain/link';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconText} from '../../components/IconText';
import {MenuRow} from '../../components/MenuRow';
import {TitleHero} from '../../components/TitleHero';
import {selectActiveLinks} from '../../core/serverData/linkSelectors';
import {selectActiveAlerts, selectUser} from '../../core/serverData/selectors';
import {useNow} from '../../hooks/useNow';
import {useRefresh} from '../../hooks/useRefresh';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {ServerDataLoadState} from '../common/LoadState';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';

function AccessCard({link}: {link: Link}): ReactNode {
  const {t} = useTranslation();
  const access = describeGuardianAccess({
    link,
    // The server's value, not a change that is still waiting to be uploaded.
    locationSharing: useAppSelector(selectUser)?.locationSharing ?? false,
    alerts: useAppSelector(selectActiveAlerts),
    nowMs: useNow(),
  });
  return (
    <Card title={link.guardian.displayName}>
      <IconText icon="eye" tone="info" text={t('privacy.basics')} />
      {access.map(({category, isVisible}) => (
        <IconText
          key={category}
          icon={isVisible ? 'eye' : 'eye-off'}
          tone={isVisible ? 'info' : 'neutral'}
          text={t(`privacy.${category}.${isVisible ? 'visible' : 'hidden'}`)}
        />
      ))}
    </Card>
  );
}

export function PrivacyScreen({navigation}: RouteProps<'Privacy'>): ReactNode {
  const {t} = useTranslation();
  const links = useAppSelector(selectActiveLinks);
  return (
    <Screen
      title={t('privacy.title')}
      refresh={useRefresh()}
      hero={
        <TitleHero
          title={t('privacy.heading')}
          subtitle={t('privacy.subtitle')}
        />
      }>
      <ProblemNotices problems={['offline']} />
      {links?.length ? (
        links.map(link => <AccessCard key={link.id} link={link} />)
      ) : (
        <Card>
          {links ? (
            <EmptyState icon="eye-off" title={t('privacy.empty')} />
          ) : (
            <ServerDataLoadState />
          )}
        </Card>
      )}
      <Card title={t('location.override.title')}>
        <AppText>{t('location.override.message')}</AppText>
      </Card>
      <Card>
        <MenuRow
          icon="users"
          label={t('privacy.changePermissions')}
          onPress={() => navigation.navigate('Network')}
        />
        <MenuRow
          icon="map-pin"
          label={t('location.sharingTitle')}
          onPress={() => navigation.navigate('LocationSharing')}
        />
      </Card>
    </Screen>
  );
}
