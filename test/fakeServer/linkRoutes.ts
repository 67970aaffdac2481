import {randomUUID} from 'node:crypto';
import {checkLinkUpdate} from '../../domain/linkTransitions';
import {linkRequestSchema, linkUpdateSchema} from '../../domain/schemas/link';
import {
  WEARER_CODE_ALPHABET,
  WEARER_CODE_LENGTH,
} from '../../domain/wearerCode';
import {parseInput, throwApiError, throwIfRefused} from './database';

function regenerateCode({database, user}) {
  const bytes = crypto.getRandomValues(new Uint8Array(WEARER_CODE_LENGTH));
  const code = Array.from(
    bytes,
    byte => WEARER_CODE_ALPHABET[byte % WEARER_CODE_ALPHABET.length],
  ).join('');
  return database.codes.set(user.id, {code}).get(user.id);
}

const listOpenLinks = (database, user) =>
  database.links.filter(
    link =>
      ['pending', 'active'].includes(link.status) &&
      [link.wearerId, link.guardianId].includes(user.id),
  );

export const linkRoutes = {
  'GET /codes/current wearer': request =>
    request.database.codes.get(request.user.id) ?? regenerateCode(request),
  'POST /codes/regenerate wearer': regenerateCode,
  'POST /links guardian': ({database, user, body}) => {
    const {code} = parseInput(linkRequestSchema, body);
    const [wearerId] =
      [...database.codes].find(([, entry]) => entry.code === code) ??
      throwApiError('code_not_found');
    const existingLink = listOpenLinks(database, user).find(
      link => link.wearerId === wearerId,
    );
    if (existingLink) {
      throwApiError(`link_${existingLink.status}`);
    }
    const link = {
      id: randomUUID(),
      wearerId,
      guardianId: user.id,
      canSeeLocation: false,
      canSeeActivity: false,
      createdAt: database.getTime(),
    };
    database.links.push(link);
    database.updateLink(link, {status: 'pending'});
    return database.serializeLink(link, user.id);
  },
  'GET /links': ({database, user}) => ({
    items: listOpenLinks(database, user).map(link =>
      database.serializeLink(link, user.id),
    ),
  }),
  'PATCH /links/:id': ({database, user, id, body}) => {
    const changes = parseInput(linkUpdateSchema, body);
    const link =
      listOpenLinks(database, user).find(candidate => candidate.id === id) ??
      throwApiError('not_found');
    throwIfRefused(checkLinkUpdate(link, changes, user.role));
    database.updateLink(link, changes);
    return database.serializeLink(link, user.id);
  },
  'GET /wearers guardian': ({database, user}) => ({
    items: database
      .listActiveLinks(user.id)
      .map(link => database.serializeWearer(link)),
  }),
};
