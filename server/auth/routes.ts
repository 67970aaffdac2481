import {
  passwordResetSchema,
  resetCodeRequestSchema,
  signInSchema,
  signUpSchema,
} from '../../domain/schemas/account';
import {parseInput} from '../http/apiError';
import {handleAsUser, type Route} from '../http/route';
import {requestResetCode, resetPassword} from './passwordChange';
import {signIn, signUp} from './service';
import {renewSession, revokeOwnSession} from './sessions';

export const authRoutes: Route[] = [
  {
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    handleRequest: request =>
      signUp(request, parseInput(signUpSchema, request.body)),
  },
  {
    method: 'post',
    path: '/auth/login',
    access: 'public',
    handleRequest: request =>
      signIn(request, parseInput(signInSchema, request.body)),
  },
  {
    method: 'post',
    path: '/auth/refresh',
    access: 'user',
    handleRequest: handleAsUser((tx, {context}) =>
      renewSession(tx, context.tokens),
    ),
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'user',
    handleRequest: handleAsUser(revokeOwnSession),
  },
  {
    method: 'post',
    path: '/auth/reset-code',
    access: 'public',
    handleRequest: request =>
      requestResetCode(
        request,
        parseInput(resetCodeRequestSchema, request.body),
      ),
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    handleRequest: request =>
      resetPassword(request, parseInput(passwordResetSchema, request.body)),
  },
];
