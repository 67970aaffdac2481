import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {COUNTDOWN_MS, EMERGENCY_NUMBER} from '../../../domain/alert';
import {MAX_ACTIVE_GUARDIANS} from '../../../domain/link';
import {SECOND_MS} from '../../../domain/time';
import {CRITICAL_BATTERY_PCT, LOW_BATTERY_PCT} from '../../../domain/vest';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Disclosure} from '../../components/Disclosure';
import {useRefresh} from '../../hooks/useRefresh';
import type {RouteProps} from '../../navigation/routes';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';
import {TicketsCard} from './TicketsCard';

const FAQ_VALUES = {
  number: EMERGENCY_NUMBER,
  countdownSeconds: COUNTDOWN_MS.fall / SECOND_MS,
  maxGuardianCount: MAX_ACTIVE_GUARDIANS,
  lowBatteryPct: LOW_BATTERY_PCT,
  criticalBatteryPct: CRITICAL_BATTERY_PCT,
};

export function SupportScreen({navigation}: RouteProps<'Support'>): ReactNode {
  const {t} = useTranslation();
  const sections = t('faq', {returnObjects: true, ...FAQ_VALUES});
  return (
    <Screen title={t('support.title')} refresh={useRefresh()}>
      <ProblemNotices problems={['offline']} />
      <Card title={t('support.heading')}>
        <AppText>
          {t('support.introduction', {number: EMERGENCY_NUMBER})}
        </AppText>
        <Button
          icon="mail"
          label={t('support.contact')}
          onPress={() => navigation.navigate('ContactSupport')}
        />
      </Card>
      <TicketsCard />
      {Object.values(sections).map(({title, entries}) => (
        <Card key={title} title={title}>
          {Object.values(entries).map(({question, answer}) => (
            <Disclosure key={question} label={question}>
              <AppText>{answer}</AppText>
            </Disclosure>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
