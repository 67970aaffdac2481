import {vestUploadSchema} from '../../domain/schemas/upload';
import {parseInput} from '../http/apiError';
import {handleAsUser, type UserRoute} from '../http/route';
import {deleteVest, getVest, saveVest} from './service';

export const vestRoutes: UserRoute[] = [
  {
    method: 'post',
    path: '/vests',
    access: 'wearer',
    handleRequest: handleAsUser((tx, {body}) =>
      saveVest(tx, parseInput(vestUploadSchema, body)),
    ),
  },
  {
    method: 'get',
    path: '/vests/current',
    access: 'wearer',
    handleRequest: handleAsUser(getVest),
  },
  {
    method: 'delete',
    path: '/vests/current',
    access: 'wearer',
    handleRequest: handleAsUser(deleteVest),
  },
];
