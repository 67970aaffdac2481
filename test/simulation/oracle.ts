import assert from 'node:assert/strict';

// Imports no product code. The inputs are the trace of what was done to the
// phones, the requests that reached the server, its rows, and the notifications.

const COUNTDOWN_MS = 30_000;
/** One simulated tick. The server cannot tell latency from a clock offset. */
const MAX_LATENCY_MS = 500;

const isActive = ({state}) => state === 'sent' || state === 'acknowledged';

function filterEntries(entries, fields) {
  return entries.filter(entry =>
    Object.entries(fields).every(([name, value]) => entry[name] === value),
  );
}

const hasEntry = (trace, fields) => filterEntries(trace, fields).length > 0;
const hasClockStep = trace =>
  hasEntry(trace, {type: 'clockStep', phoneName: 'wearer'});
const hasCrash = trace => hasEntry(trace, {type: 'crash', phoneName: 'wearer'});

/** Returns each fall with its alert row, the wearer's taps and its first requests. */
function listFalls({trace, alerts}) {
  const requests = filterEntries(trace, {type: 'request'});
  return filterEntries(trace, {type: 'fall'}).map(fall => {
    const {id} = fall;
    const findEvent = ({data}) => data?.events?.find(event => event.id === id);
    return {
      ...fall,
      name: `fall ${fall.sequenceNumber}`,
      alert: alerts.find(alert => alert.id === id),
      cancels: filterEntries(trace, {type: 'cancel', id}),
      sends: filterEntries(trace, {type: 'send', id}),
      upload: requests.find(findEvent),
      sendRequest: requests.find(({url}) => url === `/alerts/${id}/send`),
      cancelRequest: requests.find(
        request =>
          request.url === `/alerts/${id}/cancel` ||
          findEvent(request)?.cancelledAt,
      ),
    };
  });
}

/** A fall needs an alert, its own or a shared one, that is active or was cancelled after it. */
function assertNoFallIsLost(falls, {trace}) {
  for (const fall of falls) {
    const candidates = fall.alert
      ? [fall]
      : falls.filter(
          ({alert, timeMs}) =>
            alert &&
            (Math.abs(fall.timeMs - timeMs) < COUNTDOWN_MS ||
              hasClockStep(trace)),
        );
    assert(
      candidates.some(
        ({alert, cancels}) =>
          isActive(alert) || cancels.some(({index}) => index > fall.index),
      ),
      `${fall.name} was not cancelled and has no sent alert`,
    );
  }
}

function assertNoAlertIsDuplicated(falls, {trace, alerts}) {
  for (const {id} of alerts) {
    assert(
      falls.some(fall => fall.id === id),
      `alert ${id} duplicates a fall`,
    );
  }
  if (hasCrash(trace) || hasClockStep(trace)) {
    return;
  }
  const openingFalls = falls.filter(
    ({alert, isReceived}) => alert && isReceived,
  );
  openingFalls.slice(1).forEach((fall, previousIndex) => {
    const {timeMs, cancels, sends} = openingFalls[previousIndex];
    assert(
      fall.timeMs - timeMs >= COUNTDOWN_MS ||
        [...cancels, ...sends].some(({index}) => index < fall.index),
      `${fall.name} opened a second alert during a countdown`,
    );
  });
}

function isCancelledInTime(
  {timeMs, upload, sendRequest, cancelRequest},
  trace,
) {
  if (!cancelRequest || sendRequest?.index < cancelRequest.index) {
    return false;
  }
  return (
    cancelRequest === upload ||
    (cancelRequest.timeMs < timeMs + COUNTDOWN_MS && !hasClockStep(trace))
  );
}

function assertCancelsTakeEffect(falls, {trace, guardian}) {
  const canLoseWrites =
    hasCrash(trace) && hasEntry(trace, {type: 'storageFault'});
  for (const fall of falls) {
    const {id, name, alert} = fall;
    if (isCancelledInTime(fall, trace)) {
      assert(
        alert?.state === 'cancelled' &&
          !guardian.notifications.some(({target}) => target.alertId === id),
        `${name} was cancelled in time and notified a guardian`,
      );
    }
    if (hasEntry(trace, {type: 'cancelCompletion', id}) && !canLoseWrites) {
      assert(alert && !isActive(alert), `the cancel of ${name} was lost`);
    }
  }
}

/** A constant clock offset changes no time. A step makes the phone's own times ambiguous. */
function assertTimesAreTrue(falls, {trace}) {
  if (hasClockStep(trace)) {
    return;
  }
  for (const {name, alert, timeMs, upload, sends} of falls.filter(
    fall => fall.alert,
  )) {
    const errorMs = alert.createdAtMs - timeMs;
    assert(
      errorMs >= 0 && errorMs <= MAX_LATENCY_MS,
      `${name} has the wrong time`,
    );
    if (alert.sentAtMs !== null) {
      const delayMs =
        alert.sentAtMs - Math.max(timeMs + COUNTDOWN_MS, upload.timeMs);
      assert(delayMs >= 0 || sends.length > 0, `${name} was sent early`);
      assert(
        delayMs <= MAX_LATENCY_MS || hasEntry(trace, {type: 'serverRestart'}),
        `${name} was sent late`,
      );
    }
  }
}

/** `entries` are in order of detection. `mustPrecede` selects the pairs to check. */
function assertStoredInOrder(
  events,
  entries,
  mustPrecede = (_earlier, _later) => true,
) {
  const findStoredIndex = ({id}) => events.findIndex(event => event.id === id);
  const storedEntries = entries.filter(entry => findStoredIndex(entry) >= 0);
  storedEntries.forEach((later, index) => {
    for (const earlier of storedEntries.slice(0, index)) {
      assert(
        !mustPrecede(earlier, later) ||
          findStoredIndex(earlier) < findStoredIndex(later),
        `event ${later.id} was stored before ${earlier.id}`,
      );
    }
  });
}

function assertEventsAreInOrder({trace, events, wearer}) {
  if (!hasCrash(trace)) {
    assertStoredInOrder(events, filterEntries(trace, {isReceived: true}));
    for (const {id} of filterEntries(trace, {type: 'vestFault'})) {
      assert.equal(
        filterEntries(events, {id}).length,
        1,
        `${id} was not stored exactly once`,
      );
    }
  }
  // A new fall does not wait for a stored queue that cannot be read.
  if (!hasCrash(trace) || !hasEntry(trace, {mode: 'unreadable'})) {
    const findAlarmIndex = ({id}) =>
      wearer.notifications.findIndex(notification => notification.id === id);
    // A fall that first shared a countdown can open its own alert after a later fall's.
    assertStoredInOrder(
      events,
      filterEntries(trace, {type: 'fall'}).filter(
        fall => findAlarmIndex(fall) >= 0,
      ),
      (earlier, later) => findAlarmIndex(earlier) < findAlarmIndex(later),
    );
  }
}

function assertGuardianIsAlerted({trace, alerts, guardian}) {
  const crashCount = filterEntries(trace, {
    type: 'crash',
    phoneName: 'guardian',
  }).length;
  for (const {id, state, repeatCount} of alerts) {
    const alarmCount = guardian.notifications.filter(
      notification => notification.id === id && notification.sound === 'alarm',
    ).length;
    assert(
      alarmCount <= 1 + repeatCount + crashCount,
      `alarmCount is ${alarmCount} with repeatCount ${repeatCount}`,
    );
    assert.equal(
      guardian.soundingIds.includes(id),
      state === 'sent',
      `the guardian's alarm does not match state ${state}`,
    );
  }
}

function assertWearerPhoneIsCurrent({alerts, wearer}) {
  assert.equal(
    wearer.pendingItemCount,
    0,
    'the vest or the queue is not drained',
  );
  for (const {id, phase} of wearer.alerts) {
    const state = alerts.find(alert => alert.id === id)?.state;
    assert.equal(phase, state, `the wearer sees ${phase} in state ${state}`);
  }
  for (const {id, state} of alerts) {
    assert.equal(
      wearer.soundingIds.includes(id),
      state === 'sent',
      `the wearer's alarm does not match state ${state}`,
    );
  }
}

/** Throws unless `outcome`, taken after every fault has ended, keeps each guarantee. */
export function assertGuarantees(outcome) {
  const falls = listFalls(outcome);
  assertNoAlertIsDuplicated(falls, outcome);
  assertNoFallIsLost(falls, outcome);
  assertCancelsTakeEffect(falls, outcome);
  assertTimesAreTrue(falls, outcome);
  assertEventsAreInOrder(outcome);
  assertGuardianIsAlerted(outcome);
  assertWearerPhoneIsCurrent(outcome);
}
