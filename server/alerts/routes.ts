import {
  alertPositionSchema,
  alertResolutionSchema,
} from '../../domain/schemas/upload';
import {createTimeConverter} from '../../domain/timeConversion';
import {parseInput} from '../http/apiError';
import {handleAsUser, parseId, type UserRoute} from '../http/route';
import {
  acknowledgeAlert,
  cancelAlert,
  resolveAlert,
  updateAlertPosition,
} from './actions';
import {
  applyAlertAction,
  getAlert,
  listOpenAlerts,
  type AlertAction,
} from './service';

/** `parseAction` validates the body before the alert is looked up. */
function handleAction(
  parseAction: (body: unknown) => AlertAction,
): UserRoute['handleRequest'] {
  return handleAsUser((tx, {params, body}) =>
    applyAlertAction(tx, parseId(params), parseAction(body)),
  );
}

export const alertRoutes: UserRoute[] = [
  {
    method: 'post',
    path: '/alerts/:id/send',
    access: 'wearer',
    handleRequest: ({context, caller, params}) =>
      context.sendAlert({alertId: parseId(params), caller}),
  },
  {
    method: 'post',
    path: '/alerts/:id/cancel',
    access: 'wearer',
    handleRequest: handleAction(() => cancelAlert),
  },
  {
    method: 'put',
    path: '/alerts/:id/position',
    access: 'wearer',
    handleRequest: handleAction(body => {
      const {position, clientSentAt} = parseInput(alertPositionSchema, body);
      return (tx, alert) => {
        const {convertPosition} = createTimeConverter(clientSentAt, tx.nowMs);
        return updateAlertPosition(tx, alert, convertPosition(position));
      };
    }),
  },
  {
    method: 'post',
    path: '/alerts/:id/receipt',
    access: 'guardian',
    handleRequest: ({context, caller, params}) =>
      context.saveReceipt({alertId: parseId(params), caller}),
  },
  {
    method: 'post',
    path: '/alerts/:id/ack',
    access: 'guardian',
    handleRequest: handleAction(() => acknowledgeAlert),
  },
  {
    method: 'post',
    path: '/alerts/:id/resolve',
    access: 'user',
    handleRequest: handleAction(body => {
      const {outcome} = parseInput(alertResolutionSchema, body);
      return (tx, alert) => resolveAlert(tx, alert, outcome);
    }),
  },
  {
    method: 'get',
    path: '/alerts',
    access: 'user',
    handleRequest: handleAsUser(listOpenAlerts),
  },
  {
    method: 'get',
    path: '/alerts/:id',
    access: 'user',
    handleRequest: handleAsUser((tx, {params}) =>
      getAlert(tx, parseId(params)),
    ),
  },
];
