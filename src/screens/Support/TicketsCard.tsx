import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Disclosure} from '../../components/Disclosure';
import {Notice} from '../../components/Notice';
import {selectTickets} from '../../core/serverData/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {ServerDataLoadState} from '../common/LoadState';

const STATUS_ICONS = {
  open: 'hourglass',
  answered: 'message-square-reply',
  closed: 'circle-check',
} as const;

export function TicketsCard(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const tickets = useAppSelector(selectTickets);
  return (
    <Card title={t('support.tickets')}>
      {!tickets && <ServerDataLoadState />}
      {tickets?.length === 0 && (
        <AppText variant="small">{t('support.noTickets')}</AppText>
      )}
      {tickets?.map((ticket, index) => (
        <Disclosure
          key={ticket.id}
          icon={STATUS_ICONS[ticket.status]}
          label={ticket.subject}
          description={`${t(`support.statuses.${ticket.status}`)} · ${formatDateTime(ticket.createdAt)}`}
          isExpandedByDefault={index === 0 || ticket.status === 'answered'}>
          <AppText>{ticket.message}</AppText>
          {ticket.answer !== null && (
            <Notice
              tone="info"
              icon={STATUS_ICONS.answered}
              title={t('support.answer')}
              message={ticket.answer}
            />
          )}
        </Disclosure>
      ))}
    </Card>
  );
}
