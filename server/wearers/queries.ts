import {sql} from 'drizzle-orm';
import {
  alerts,
  contactColumns,
  IS_ALERT_ACTIVE,
  users,
  vestColumns,
} from '../db/schema';

/**
 * The wearer and the inputs of `deriveWearerStatus`, from `users` joined to
 * `vests`.
 */
export const wearerStatusColumns = {
  contact: contactColumns,
  vest: vestColumns,
  hasEmergency: sql<boolean>`exists (
    select from ${alerts}
    where ${alerts.wearerId} = ${users.id} and ${IS_ALERT_ACTIVE} and ${alerts.type} <> 'test'
  )`,
};
