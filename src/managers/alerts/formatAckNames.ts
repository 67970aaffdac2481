import type {Alert} from '../../../domain/alert';

export function formatAckNames({acks}: Alert): string {
  return acks.map(ack => ack.displayName).join(', ');
}
