import {handleAsUser, type UserRoute} from '../http/route';
import {getWearerCode, replaceWearerCode} from './service';

export const codeRoutes: UserRoute[] = [
  {
    method: 'get',
    path: '/codes/current',
    access: 'wearer',
    handleRequest: handleAsUser(getWearerCode),
  },
  {
    method: 'post',
    path: '/codes/regenerate',
    access: 'wearer',
    handleRequest: handleAsUser(tx => replaceWearerCode(tx, tx.caller.userId)),
  },
];
