import type {Link, Reachability} from '../../domain/link';
import type {Role} from '../../domain/user';
import type {Channels} from '../notifications/channel';
import type {LinkRecord} from './queries';

function getReachability(record: LinkRecord, channels: Channels): Reachability {
  if (record.hasSocket) {
    return 'app';
  }
  return channels.email && record.isEmailConfirmed ? 'email' : 'none';
}

export function serializeLink(
  record: LinkRecord,
  viewerRole: Role,
  channels: Channels,
): Link {
  const isActive = record.status === 'active';
  const isWearer = viewerRole === 'wearer';
  return {
    id: record.id,
    status: record.status,
    canSeeLocation: record.canSeeLocation,
    canSeeActivity: record.canSeeActivity,
    guardian: record.guardian,
    wearer: isWearer || isActive ? record.wearer : null,
    reachability:
      isWearer && isActive ? getReachability(record, channels) : null,
    createdAt: record.createdAt,
  };
}
