import type {
  PasswordReset,
  ResetCodeRequest,
  SignInInput,
  SignUpInput,
} from '../../domain/schemas/account';
import type {AuthResult, ResetCodeDelivery} from '../../domain/user';
import {api} from './api';
import type {ApiRequest} from './sendRequest';

function createTokenRequest(route: string, data: object): ApiRequest {
  return {method: 'POST', url: `/auth/${route}`, data, responseKey: 'token'};
}

export const authApi = api.injectEndpoints({
  endpoints: builder => ({
    signUp: builder.mutation<AuthResult, SignUpInput>({
      query: input => createTokenRequest('signup', input),
    }),
    signIn: builder.mutation<AuthResult, SignInInput>({
      query: input => createTokenRequest('login', input),
    }),
    resetPassword: builder.mutation<AuthResult, PasswordReset>({
      query: input => createTokenRequest('reset-password', input),
    }),
    renewToken: builder.mutation<{token: string}, void>({
      query: () => createTokenRequest('refresh', {}),
    }),
    requestResetCode: builder.mutation<ResetCodeDelivery, ResetCodeRequest>({
      query: data => ({
        method: 'POST',
        url: '/auth/reset-code',
        data,
        responseKey: 'delivery',
      }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useResetPasswordMutation,
  useRequestResetCodeMutation,
} = authApi;
