import {createFakeClock} from '../support/fakeClock';
import {startSimulatedPhone} from './simulatedPhone';

/** Every delay in the app and in a schedule is a multiple of this. */
const TICK_MS = 500;

/** Reads one time throughout a tick, so that times do not depend on real I/O. */
export function createTickClock() {
  const clock = createFakeClock();
  return {
    ...clock,
    getTime: () => Math.ceil(clock.getTime() / TICK_MS) * TICK_MS,
  };
}

/** Starts the two phones of one schedule. `trace` records what happens outside the app. */
export async function startEnvironment({
  server,
  clock,
  snapshots,
  schedule,
  mutation,
}) {
  const trace = [];
  const phones = {};
  let serverStartTimeMs = null;

  function recordEntry(entry) {
    trace.push({...entry, index: trace.length, timeMs: clock.getTime()});
  }

  function setServerUp(isServerUp) {
    Object.values(phones).forEach(phone => phone.updateState({isServerUp}));
  }

  async function stopServer(downtimeMs) {
    serverStartTimeMs = clock.getTime() + downtimeMs;
    setServerUp(false);
    await server.stopServer();
  }

  async function startServer() {
    if (serverStartTimeMs !== null) {
      serverStartTimeMs = null;
      await server.startServer();
      recordEntry({type: 'serverRestart'});
      setServerUp(true);
    }
  }

  async function runTick(durationMs) {
    await clock.advanceTime(durationMs);
    await server.waitUntilIdle();
    if (serverStartTimeMs === null) {
      await server.runDueJobs();
    } else if (serverStartTimeMs <= clock.getTime()) {
      await startServer();
      await server.waitUntilIdle();
    }
  }

  async function advanceTime(durationMs) {
    await server.waitUntilIdle();
    await runTick(0);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      await runTick(TICK_MS);
    }
  }

  for (const phoneName of ['wearer', 'guardian']) {
    phones[phoneName] = await startSimulatedPhone({
      server,
      clock,
      mutation,
      snapshot: snapshots[phoneName],
      clockOffsetMs: schedule[`${phoneName}ClockOffsetMs`],
      recordEntry: entry => recordEntry({...entry, phoneName}),
    });
  }
  await advanceTime(0);
  return {
    ...phones,
    pairingId: snapshots.wearer.pairingId,
    trace,
    recordEntry,
    stopServer,
    startServer,
    advanceTime,
  };
}
