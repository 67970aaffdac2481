import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES, type Language, type User} from '../../../domain/user';
import {AppText} from '../../components/AppText';
import {MenuRow} from '../../components/MenuRow';
import {SelectRow} from '../../components/SelectRow';
import {ToggleRow} from '../../components/ToggleRow';
import {
  selectPreferredLanguage,
  setPreferredLanguage,
} from '../../core/preferences.slice';
import {useAction} from '../../hooks/useAction';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';
import {useUpdateUserMutation} from '../../services/user.api';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';
import {DataCard} from './DataCard';
import {SessionCard} from './SessionCard';
import {UserCard} from './UserCard';

/** Never translated, so that a user can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
};

function LanguageRow(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SelectRow
      icon="languages"
      label={t('settings.language')}
      options={[
        {value: undefined, label: t('settings.deviceLanguage')},
        ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
      ]}
      value={useAppSelector(selectPreferredLanguage) ?? undefined}
      onChange={language => dispatch(setPreferredLanguage(language ?? null))}
    />
  );
}

function AccountRows({user}: {user: User}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <MenuRow
        icon="user"
        label={t('settings.profile')}
        description={user.displayName}
        onPress={() => navigation.navigate('Profile')}
      />
      {user.role === 'wearer' && (
        <MenuRow
          icon="notebook-pen"
          label={t('settings.emergencyNote.title')}
          onPress={() => navigation.navigate('EmergencyNote')}
        />
      )}
      {user.role === 'guardian' && user.emailStatus === 'unconfirmed' && (
        <MenuRow
          icon="mail"
          label={t('settings.email.title')}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      )}
      <MenuRow
        icon="key-round"
        label={t('settings.password.change')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <MenuRow
        icon="list-checks"
        label={t('checklist.title')}
        onPress={() => navigation.navigate('Checklist')}
      />
      <LanguageRow />
    </>
  );
}

interface NotificationToggleProps {
  user: User;
  setting: 'muteFaults' | 'muteLowBattery';
}

function NotificationToggle({
  user,
  setting,
}: NotificationToggleProps): ReactNode {
  const {t} = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const [setEnabled, isBusy] = useAction((isEnabled: boolean) =>
    updateUser({[setting]: !isEnabled}).unwrap(),
  );
  return (
    <ToggleRow
      label={t(`settings.notifications.${setting}`)}
      isOn={!user[setting]}
      isBusy={isBusy}
      onToggle={setEnabled}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ProblemNotices problems={['offline']} />
      <UserCard title={t('settings.account')}>
        {user => <AccountRows user={user} />}
      </UserCard>
      <UserCard title={t('settings.notifications.title')}>
        {user => (
          <>
            <NotificationToggle user={user} setting="muteFaults" />
            <NotificationToggle user={user} setting="muteLowBattery" />
            <AppText variant="small">
              {t('settings.notifications.falls')}
            </AppText>
          </>
        )}
      </UserCard>
      <DataCard />
      <SessionCard />
    </Screen>
  );
}
