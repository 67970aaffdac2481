import {activityQuerySchema} from '../../domain/schemas/query';
import {parseInput} from '../http/apiError';
import {handleAsUser, type UserRoute} from '../http/route';
import {getActivity} from './service';

export const activityRoutes: UserRoute[] = [
  {
    method: 'get',
    path: '/activity',
    access: 'user',
    handleRequest: handleAsUser((tx, {query}) =>
      getActivity(tx, parseInput(activityQuerySchema, query).wearerId),
    ),
  },
];
