import {fixBatchSchema} from '../../domain/schemas/upload';
import {parseInput} from '../http/apiError';
import {handleAsUser, type UserRoute} from '../http/route';
import {uploadFixes} from './service';

export const fixRoutes: UserRoute[] = [
  {
    method: 'post',
    path: '/fixes',
    access: 'wearer',
    handleRequest: handleAsUser((tx, {body}) =>
      uploadFixes(tx, parseInput(fixBatchSchema, body)),
    ),
  },
];
