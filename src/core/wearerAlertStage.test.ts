import {SECOND_MS, toIsoTime} from '../../domain/time';
import {deriveAlertStage} from './wearerAlertStage';

const request = {action: 'send', requestedAt: toIsoTime(10 * SECOND_MS)};
const fall = {
  type: 'fall',
  occurredAt: toIsoTime(0),
  openedAt: toIsoTime(0),
  request,
  // A server clock far from the phone's must not affect the stage.
  serverAlert: {sentAt: '2030-01-01T00:00:00.000Z', deliveries: [{}]},
};

describe('deriveAlertStage', () => {
  it.each([
    ['sending', 14, {phase: 'sending'}],
    ['unconfirmed', 15, {phase: 'sending'}],
    ['sent', 129, {phase: 'sent'}],
    ['unanswered', 130, {phase: 'sent'}],
    ['unanswered', -3600, {phase: 'sent'}],
    ['sent', 149, {phase: 'sent', request: null}],
    ['unanswered', 150, {phase: 'sent', request: null}],
    ['noGuardian', 11, {phase: 'sent', serverAlert: {deliveries: []}}],
    ['acknowledged', 600, {phase: 'acknowledged'}],
  ])('is %s at %d s for %j', (expectedStage, seconds, overrides) => {
    expect(deriveAlertStage({...fall, ...overrides}, seconds * SECOND_MS)).toBe(
      expectedStage,
    );
  });
});
