import {handleAsUser, parseId, type UserRoute} from '../http/route';
import {getWearer, listWearers} from './service';

export const wearerRoutes: UserRoute[] = [
  {
    method: 'get',
    path: '/wearers',
    access: 'guardian',
    handleRequest: handleAsUser(tx => listWearers(tx, null)),
  },
  {
    method: 'get',
    path: '/wearers/:id',
    access: 'guardian',
    handleRequest: handleAsUser((tx, {params}) =>
      getWearer(tx, parseId(params)),
    ),
  },
];
