import fc from 'fast-check';
import {createAccount, linkAccounts} from '../support/app/accounts';
import {assertGuarantees} from './oracle';
import {scheduleArbitrary} from './schedules';
import {createPhoneSnapshot} from './simulatedPhone';
import {startSimulatedServer} from './simulatedServer';
import {recoverFromFaults, STEP_HANDLERS} from './steps';
import {createTickClock, startEnvironment} from './environment';

const ALERT_QUERY = `
  select id, state, repeat_count as "repeatCount",
    (extract(epoch from created_at) * 1000)::float8 as "createdAtMs",
    (extract(epoch from sent_at) * 1000)::float8 as "sentAtMs"
  from events join alerts using (id) order by sequence_number`;

/** A vest fault has a random id, so its detail identifies it. */
const EVENT_QUERY = `
  select coalesce(nullif(detail, ''), id::text) as id
  from events order by sequence_number`;

function readNotifications(app) {
  return {
    notifications: app.listNotificationHistory(),
    soundingIds: app
      .listDisplayedNotifications()
      .filter(({sound}) => sound === 'alarm')
      .map(({id}) => id),
  };
}

async function readOutcome(server, {trace, wearer: {app}, guardian}) {
  return {
    trace,
    alerts: await server.queryRows(ALERT_QUERY),
    events: await server.queryRows(EVENT_QUERY),
    guardian: readNotifications(guardian.app),
    wearer: {
      ...readNotifications(app),
      alerts: app.getWearerAlerts(),
      pendingItemCount:
        app.getManagers().wearer.getQueuedItemCount() +
        app.phone.vest.state.getState().unacknowledgedFalls.length,
    },
  };
}

/** Starts a server with a wearer and a guardian, on which schedules run one at a time. */
export async function startSimulation() {
  let clock = createTickClock();
  let bootCount = 0;
  const server = await startSimulatedServer(() => clock.getTime());
  const wearer = await createAccount(server.directNetwork, 'wearer');
  const guardian = await createAccount(server.directNetwork, 'guardian');
  await linkAccounts(wearer, guardian);
  const snapshots = {
    wearer: await createPhoneSnapshot(server, clock, wearer),
    guardian: await createPhoneSnapshot(server, clock, guardian),
  };

  async function runSchedule(schedule, mutation) {
    await server.queryRows('delete from events');
    clock = createTickClock();
    bootCount += 1;
    const environment = await startEnvironment({
      server,
      clock,
      snapshots,
      schedule,
      mutation,
    });
    environment.wearer.app.phone.vest.state.setState({bootCount});
    try {
      for (const step of schedule.steps) {
        await STEP_HANDLERS[step.type](environment, step);
        await environment.advanceTime(step.delayMs);
      }
      await recoverFromFaults(environment);
      return await readOutcome(server, environment);
    } finally {
      environment.wearer.app.crashProcess();
      environment.guardian.app.crashProcess();
      await environment.startServer();
    }
  }

  /**
   * Rejects with the smallest failing schedule. Otherwise returns the total of
   * each trace entry type and final alert state. `parameters` are fast-check's.
   */
  async function checkSchedules({mutation = {}, ...parameters}) {
    const totals = {};
    const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
      const outcome = await runSchedule(schedule, mutation);
      assertGuarantees(outcome);
      for (const name of [
        'schedule',
        ...outcome.trace.map(({type}) => type),
        ...outcome.alerts.map(({state}) => `${state}Alert`),
      ]) {
        totals[name] = (totals[name] ?? 0) + 1;
      }
    });
    await fc.assert(property, {
      unbiased: true,
      includeErrorInReport: true,
      ...parameters,
    });
    return totals;
  }

  return {checkSchedules, closeSimulation: server.closeServer};
}
