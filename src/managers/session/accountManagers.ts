import {
  startGuardianAlertManager,
  type GuardianAlertManager,
} from '../alerts/guardianAlertManager';
import {startReceiptUploader} from '../alerts/receiptUploader';
import {startWearerAlarm} from '../alerts/wearerAlarm';
import {
  startWearerAlertManager,
  type WearerAlertManager,
} from '../alerts/wearerAlertManager';
import {startBackgroundManager} from '../backgroundManager';
import {createPositionSource} from '../location/positionSource';
import {startSharingManager} from '../location/sharingManager';
import {
  startLinkNotices,
  startNoGuardianNotice,
  startTicketNotices,
} from '../notices/accountNotices';
import {startOutageNotice} from '../notices/outageNotice';
import {startVestReminders} from '../notices/vestNotices';
import {startWearerStatusNotices} from '../notices/wearerStatusNotices';
import type {SessionContext} from '../support/context';
import {startAlertPoller} from '../sync/alertPoller';
import {fetchServerData} from '../sync/fetchServerData';
import {startLocaleUploader} from '../sync/localeUploader';
import {startSyncManager, type SyncManager} from '../sync/syncManager';
import {createEventQueue} from '../uploads/eventQueue';
import {startHeartbeat} from '../vest/heartbeat';
import {startVestManager, type VestManager} from '../vest/vestManager';

export interface WearerManagers {
  vestManager: VestManager;
  alertManager: WearerAlertManager;
  /** Counts the events and alert actions that the server has not confirmed. */
  getQueuedItemCount: () => number;
}

export interface AccountManagers {
  /** Refetches the server's records once. Rejects with an ApiError. */
  refreshData: () => Promise<void>;
  requestRefresh: () => void;
  wearer?: WearerManagers;
  guardian?: GuardianAlertManager;
}

function startWearerManagers(
  context: SessionContext,
  syncManager: SyncManager,
): WearerManagers {
  const eventQueue = createEventQueue(context, syncManager.requestRefresh);
  const positionSource = createPositionSource(context);
  const alertManager = startWearerAlertManager(
    context,
    eventQueue,
    positionSource,
  );
  const vestManager = startVestManager(context, eventQueue, alertManager);
  startWearerAlarm(context);
  startHeartbeat(context);
  startVestReminders(context);
  startNoGuardianNotice(context);
  startSharingManager(context, positionSource);
  return {
    vestManager,
    alertManager,
    getQueuedItemCount: eventQueue.getItemCount,
  };
}

function startGuardianManagers(
  context: SessionContext,
  syncManager: SyncManager,
): GuardianAlertManager {
  startReceiptUploader(context);
  startWearerStatusNotices(context, syncManager);
  return startGuardianAlertManager(context, syncManager.pushGateway);
}

/** Starts everything that runs while an account is signed in. */
export function startAccountManagers(context: SessionContext): AccountManagers {
  const syncManager = startSyncManager(context);
  startAlertPoller(context);
  startLocaleUploader(context);
  startLinkNotices(context);
  startTicketNotices(context);
  startOutageNotice(context);
  startBackgroundManager(context);
  return {
    refreshData: () => fetchServerData(context),
    requestRefresh: syncManager.requestRefresh,
    ...(context.account.role === 'wearer'
      ? {wearer: startWearerManagers(context, syncManager)}
      : {guardian: startGuardianManagers(context, syncManager)}),
  };
}
