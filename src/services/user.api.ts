import type {
  EmailConfirmation,
  PasswordChange,
  PushTokenInput,
  UserUpdate,
} from '../../domain/schemas/account';
import {MINUTE_MS} from '../../domain/time';
import type {User} from '../../domain/user';
import {api} from './api';

/** An export with 30 days of fixes is several megabytes. */
const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

export const userApi = api.injectEndpoints({
  endpoints: builder => ({
    getUser: builder.query<User, void>({
      query: () => ({url: '/me', responseKey: 'id'}),
    }),
    updateUser: builder.mutation<User, UserUpdate>({
      query: data => ({method: 'PATCH', url: '/me', data, responseKey: 'id'}),
    }),
    deleteUser: builder.mutation<unknown, void>({
      query: () => ({method: 'DELETE', url: '/me', responseKey: null}),
    }),
    exportUserData: builder.mutation<object, void>({
      query: () => ({
        url: '/me/export',
        timeout: EXPORT_TIMEOUT_MS,
        responseKey: 'user',
      }),
    }),
    changePassword: builder.mutation<unknown, PasswordChange>({
      query: data => ({
        method: 'POST',
        url: '/me/password',
        data,
        responseKey: null,
      }),
    }),
    requestEmailCode: builder.mutation<unknown, void>({
      query: () => ({method: 'POST', url: '/me/email-code', responseKey: null}),
    }),
    confirmEmail: builder.mutation<User, EmailConfirmation>({
      query: data => ({
        method: 'POST',
        url: '/me/confirm-email',
        data,
        responseKey: 'id',
      }),
    }),
    savePushToken: builder.mutation<unknown, PushTokenInput>({
      query: data => ({
        method: 'PUT',
        url: '/me/push-token',
        data,
        responseKey: null,
      }),
    }),
  }),
});

export const {
  useUpdateUserMutation,
  useExportUserDataMutation,
  useChangePasswordMutation,
  useRequestEmailCodeMutation,
  useConfirmEmailMutation,
} = userApi;
