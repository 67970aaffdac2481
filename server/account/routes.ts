import {
  emailConfirmationSchema,
  passwordChangeSchema,
  pushTokenSchema,
  userUpdateSchema,
} from '../../domain/schemas/account';
import {changePassword} from '../auth/passwordChange';
import {savePushToken} from '../auth/sessions';
import {assertSession} from '../db/transaction';
import {parseInput} from '../http/apiError';
import {handleAsUser, type UserRoute} from '../http/route';
import {deleteAccount} from './deletion';
import {confirmEmail, sendConfirmationCode} from './emailConfirmation';
import {exportAccount} from './export';
import {getOwnUser, updateUser} from './service';

export const accountRoutes: UserRoute[] = [
  {
    method: 'get',
    path: '/me',
    access: 'user',
    handleRequest: handleAsUser(getOwnUser),
  },
  {
    method: 'patch',
    path: '/me',
    access: 'user',
    handleRequest: handleAsUser((tx, {body}) =>
      updateUser(tx, parseInput(userUpdateSchema, body)),
    ),
  },
  {
    method: 'delete',
    path: '/me',
    access: 'user',
    handleRequest: async request => {
      await assertSession(request);
      await deleteAccount(request.context, request.caller.userId);
    },
  },
  {
    method: 'put',
    path: '/me/push-token',
    access: 'user',
    handleRequest: handleAsUser((tx, {body}) =>
      savePushToken(tx, parseInput(pushTokenSchema, body)),
    ),
  },
  {
    method: 'post',
    path: '/me/password',
    access: 'user',
    handleRequest: request =>
      changePassword(request, parseInput(passwordChangeSchema, request.body)),
  },
  {
    method: 'post',
    path: '/me/email-code',
    access: 'user',
    handleRequest: sendConfirmationCode,
  },
  {
    method: 'post',
    path: '/me/confirm-email',
    access: 'user',
    handleRequest: request =>
      confirmEmail(request, parseInput(emailConfirmationSchema, request.body)),
  },
  {
    method: 'get',
    path: '/me/export',
    access: 'user',
    handleRequest: exportAccount,
  },
];
