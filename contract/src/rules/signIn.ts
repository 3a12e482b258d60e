import { MINUTE, SECOND } from './time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const RESEND_WAIT = 60 * SECOND;
export const TRIES_PER_CODE = 5;
export const WRONG_TRIES_PER_DAY = 20;
export const URL_SCHEME = 'asara';

const MAX_EMAIL_LENGTH = 254;
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

export function normalizeEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export function isEmail(typed: string): boolean {
  const email = normalizeEmail(typed);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);
}
