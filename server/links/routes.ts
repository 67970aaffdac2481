import {linkRequestSchema, linkUpdateSchema} from '../../domain/schemas/link';
import {parseInput} from '../http/apiError';
import {handleAsUser, parseId, type UserRoute} from '../http/route';
import {listLinks, requestLink, updateLink} from './service';

export const linkRoutes: UserRoute[] = [
  {
    method: 'post',
    path: '/links',
    access: 'guardian',
    handleRequest: request =>
      requestLink(request, parseInput(linkRequestSchema, request.body)),
  },
  {
    method: 'get',
    path: '/links',
    access: 'user',
    handleRequest: handleAsUser(listLinks),
  },
  {
    method: 'patch',
    path: '/links/:id',
    access: 'user',
    handleRequest: handleAsUser((tx, {params, body}) =>
      updateLink(tx, parseId(params), parseInput(linkUpdateSchema, body)),
    ),
  },
];
