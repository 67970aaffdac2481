import type {IsoTime} from './time';

export const ROLES = ['wearer', 'guardian'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Version of the privacy and location terms. Increment it when they change. */
export const TERMS_VERSION = 1;

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMERGENCY_NOTE_LENGTH = 500;

/** Digits in an e-mail confirmation code or a password reset code. */
export const VERIFICATION_CODE_LENGTH = 6;

export interface Contact {
  id: string;
  displayName: string;
  /** E.164. */
  phone: string | null;
}

/** `unavailable`: the server has no mail server, so it sends no e-mail. */
type EmailStatus = 'confirmed' | 'unconfirmed' | 'unavailable';

export interface User extends Contact {
  email: string;
  emailStatus: EmailStatus;
  role: Role;
  locationSharing: boolean;
  muteFaults: boolean;
  muteLowBattery: boolean;
  emergencyNote: string | null;
  /** Language of the e-mail that this user receives. */
  language: Language;
  /** IANA time zone of the times in that e-mail. */
  timeZone: string;
  termsVersion: number;
  consentAt: IsoTime;
  createdAt: IsoTime;
}

export interface AuthResult {
  token: string;
  user: User;
}

export interface TokenClaims {
  /** User id. */
  sub: string;
  /** Login session id. */
  sid: string;
  role: Role;
  /** Issue time, in seconds since the Unix epoch. */
  iat: number;
  /** Expiry time, in seconds since the Unix epoch. */
  exp: number;
}

/** `operator`: the server sends no e-mail, so the operator issues the code. */
export interface ResetCodeDelivery {
  delivery: 'email' | 'operator';
}
