import {randomUUID} from 'node:crypto';
import {UnsecuredJWT} from 'jose';
import {
  pushTokenSchema,
  signInSchema,
  signUpSchema,
  userUpdateSchema,
} from '../../domain/schemas/account';
import {ticketInputSchema} from '../../domain/schemas/ticket';
import {TERMS_VERSION} from '../../domain/user';
import {parseInput, throwApiError} from './database';

function issueToken(database, {id: userId, role}, sessionId = randomUUID()) {
  database.sessions.set(sessionId, {sessionId, userId});
  return new UnsecuredJWT({
    sub: userId,
    sid: sessionId,
    role,
    iat: database.clock.getTime() / 1000,
  }).encode();
}

const findUser = (database, email) =>
  [...database.users.values()].find(({profile}) => profile.email === email);

export const publicRoutes = {
  'POST /auth/signup': ({database, body}) => {
    const {password, consent, ...fields} = parseInput(signUpSchema, body);
    if (findUser(database, fields.email)) {
      throwApiError('email_taken');
    }
    const profile = {
      id: randomUUID(),
      phone: null,
      emailStatus: 'unavailable',
      locationSharing: false,
      muteFaults: false,
      muteLowBattery: false,
      emergencyNote: null,
      language: 'en',
      timeZone: 'UTC',
      termsVersion: TERMS_VERSION,
      consentAt: database.getTime(),
      createdAt: database.getTime(),
      ...fields,
    };
    database.users.set(profile.id, {profile, password});
    return {token: issueToken(database, profile), user: profile};
  },
  'POST /auth/login': ({database, body}) => {
    const {email, password} = parseInput(signInSchema, body);
    const user = findUser(database, email);
    return user?.password === password
      ? {token: issueToken(database, user.profile), user: user.profile}
      : throwApiError('invalid_credentials');
  },
  'POST /auth/reset-code': () => ({delivery: 'operator'}),
};

export const accountRoutes = {
  'POST /auth/refresh': ({database, user, sessionId}) => ({
    token: issueToken(database, user, sessionId),
  }),
  'POST /auth/logout': ({database, sessionId}) =>
    database.endSessions(session => session.sessionId === sessionId),
  'GET /me': ({user}) => user,
  'PATCH /me': ({user, body}) =>
    Object.assign(user, parseInput(userUpdateSchema, body)),
  'DELETE /me': ({database, user}) => {
    database.links
      .filter(link => [link.wearerId, link.guardianId].includes(user.id))
      .forEach(link => database.updateLink(link, {status: 'removed'}));
    database.users.delete(user.id);
    database.endSessions(session => session.userId === user.id);
  },
  'PUT /me/push-token': ({body}) => void parseInput(pushTokenSchema, body),
  'POST /tickets': ({database, user, body}) => {
    const {
      subject,
      message,
      vestSerial = null,
    } = parseInput(ticketInputSchema, body);
    const ticket = {
      id: randomUUID(),
      subject,
      message,
      vestSerial,
      status: 'open',
      answer: null,
      answeredAt: null,
      createdAt: database.getTime(),
    };
    database.tickets.unshift({userId: user.id, ticket});
    return ticket;
  },
  'GET /tickets': ({database, user}) => ({
    items: database.tickets
      .filter(({userId}) => userId === user.id)
      .map(({ticket}) => ticket),
  }),
};
