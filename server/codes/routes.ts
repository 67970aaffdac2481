import {handleAsUser, type UserRoute} from '../http/route';
import {getWearerCode, replaceWearerCode} from './service';

export const codeRoutes: UserRoute[] = [
  {
    method: 'get',
    path: '/codes/current',
    access: 'wearer',
    handle: handleAsUser(getWearerCode),
  },
  {
    method: 'post',
    path: '/codes/regenerate',
    access: 'wearer',
    handle: handleAsUser(tx => replaceWearerCode(tx, tx.caller.userId)),
  },
];
