import {subtle} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import type {Clock} from '../../domain/clock';
import {DAY_MS} from '../../domain/time';
import type {Role, TokenClaims} from '../../domain/user';
import {ApiError} from '../http/apiError';

export const SESSION_DURATION_MS = 180 * DAY_MS;

const ALGORITHM = 'HS256';

export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
}

export interface TokenCodec {
  signToken: (caller: Caller) => Promise<string>;
  /** Throws `unauthenticated` for a missing, forged or expired token. */
  verifyToken: (token: unknown) => Promise<Caller>;
}

export async function createTokenCodec(
  jwtSecret: string,
  clock: Clock,
): Promise<TokenCodec> {
  // Given bytes, jose would import the key again for each token.
  const key = await subtle.importKey(
    'raw',
    Buffer.from(jwtSecret),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );
  return {
    signToken: ({userId, sessionId, role}) => {
      const nowMs = clock.getTime();
      return new SignJWT({sub: userId, sid: sessionId, role})
        .setProtectedHeader({alg: ALGORITHM})
        .setIssuedAt(new Date(nowMs))
        .setExpirationTime(new Date(nowMs + SESSION_DURATION_MS))
        .sign(key);
    },
    verifyToken: async token => {
      try {
        const {payload} = await jwtVerify<TokenClaims>(
          typeof token === 'string' ? token : '',
          key,
          {algorithms: [ALGORITHM], currentDate: new Date(clock.getTime())},
        );
        return {
          userId: payload.sub,
          sessionId: payload.sid,
          role: payload.role,
        };
      } catch (error) {
        throw error instanceof errors.JOSEError
          ? new ApiError(
              'unauthenticated',
              'The bearer token is missing, invalid or expired',
            )
          : error;
      }
    },
  };
}
