import {selectLinks, selectTickets} from '../../core/serverData/selectors';
import type {SessionContext} from '../support/context';
import {removeNotification, showNotification} from '../support/notify';

/** Tells a wearer about a new request, and a guardian about its approval. */
export function startLinkNotices(context: SessionContext): void {
  const {t} = context.i18n;
  const isWearer = context.account.role === 'wearer';

  context.watchState(selectLinks, (links, previousLinks) => {
    if (!links || !previousLinks) {
      return;
    }
    for (const {id, status} of previousLinks) {
      if (
        isWearer &&
        !links.some(link => link.id === id && link.status === status)
      ) {
        removeNotification(context, id);
      }
    }
    for (const {id, status, guardian, wearer} of links) {
      const previousStatus = previousLinks.find(link => link.id === id)?.status;
      if (isWearer && status === 'pending' && !previousStatus) {
        showNotification(context, {
          id,
          title: t('notifications.link.requestTitle', {
            name: guardian.displayName,
          }),
          body: t('notifications.link.request'),
          target: {screen: 'Network'},
        });
      } else if (!isWearer && wearer && previousStatus === 'pending') {
        showNotification(context, {
          id,
          title: t('notifications.link.approvedTitle', {
            name: wearer.displayName,
          }),
          body: t('notifications.link.approved'),
          target: {screen: 'Home'},
        });
      }
    }
  });
}

/** Tells a wearer when their last guardian's link ends. */
export function startNoGuardianNotice(context: SessionContext): void {
  const {t} = context.i18n;
  const id = 'noGuardian';
  context.watchState(
    state => selectLinks(state)?.some(link => link.status === 'active'),
    (hasGuardian, hadGuardian) => {
      if (hasGuardian) {
        removeNotification(context, id);
      } else if (hadGuardian) {
        showNotification(context, {
          id,
          title: t('checklist.problems.noGuardian.title'),
          body: t('checklist.problems.noGuardian.message'),
          target: {screen: 'Network'},
        });
      }
    },
  );
}

export function startTicketNotices(context: SessionContext): void {
  const {t} = context.i18n;
  context.watchState(selectTickets, (tickets, previousTickets) => {
    for (const {id, answeredAt} of tickets ?? []) {
      const previous = previousTickets?.find(ticket => ticket.id === id);
      if (answeredAt && previous && answeredAt !== previous.answeredAt) {
        showNotification(context, {
          id,
          title: t('notifications.ticket.answeredTitle'),
          body: t('notifications.ticket.answered'),
          target: {screen: 'Support'},
        });
      }
    }
  });
}
