import {historyQuerySchema} from '../../domain/schemas/query';
import {parseInput} from '../http/apiError';
import {handleAsUser, type UserRoute} from '../http/route';
import {listHistory} from './service';

export const historyRoutes: UserRoute[] = [
  {
    method: 'get',
    path: '/history',
    access: 'user',
    handleRequest: handleAsUser((tx, {query}) =>
      listHistory(tx, parseInput(historyQuerySchema, query)),
    ),
  },
];
