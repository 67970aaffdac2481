import {createNanoEvents} from 'nanoevents';
import type {LocalNotification} from '../../notifications';
import type {Unsubscribe} from '../../unsubscribe';

let alarms: readonly LocalNotification[] = [];
const emitter = createNanoEvents<{change: () => void}>();

function setAlarms(nextAlarms: LocalNotification[]): void {
  alarms = nextAlarms;
  emitter.emit('change');
}

/** Returns the notifications that are sounding, oldest first. */
export function getAlarms(): readonly LocalNotification[] {
  return alarms;
}

export function onAlarmsChange(listener: () => void): Unsubscribe {
  return emitter.on('change', listener);
}

export function upsertAlarm(alarm: LocalNotification): void {
  const alarmsById = new Map(alarms.map(entry => [entry.id, entry]));
  setAlarms([...alarmsById.set(alarm.id, alarm).values()]);
}

export function removeAlarm(id: string): void {
  setAlarms(alarms.filter(alarm => alarm.id !== id));
}
