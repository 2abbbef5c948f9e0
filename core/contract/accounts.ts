import { z } from 'zod';
import { readCode, readEmail, readName, readNewPassword, readPassword } from '../rules/fields';
import { field, id, idParams, instant, language, listOf, replyId } from './common';
import type { RouteTable } from './route';

const theme = z.enum(['system', 'light', 'dark']);
const token = z.string().min(1).max(500);
const email = field(readEmail);
const password = field(readPassword);
const newPassword = field(readNewPassword);
/** Names the sign-in in the list of devices. By default the name comes from the User-Agent header. */
const device = field(readName).optional();
/** Random. A request repeated with the same key gets the first reply again, and mails nothing. */
export const requestKey = id.optional();
const signUpDetails = z.object({ name: field(readName), password: newPassword, language });

export const profile = z.object({
  id: replyId,
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  language,
  theme,
  /** Whether mail says that an order is received, ready or on its way. */
  progressMail: z.boolean(),
  biometricEnabled: z.boolean(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type Profile = z.output<typeof profile>;

export const attempt = z.object({ attemptId: replyId, resendInSeconds: z.number(), expiresInSeconds: z.number() });
export type Attempt = z.output<typeof attempt>;

/** With the header `Session-Transport: cookie`, the refresh token travels only in an HttpOnly cookie. */
const tokens = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.output<typeof tokens>;
const signedIn = tokens.extend({ profile });
export type SignedIn = z.output<typeof signedIn>;
const refreshTokenBody = z.object({ refreshToken: token.optional() });

const signedInDevice = z.object({
  id: replyId,
  /** Empty when unknown. */
  device: z.string(),
  createdAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});
export type SignedInDevice = z.output<typeof signedInDevice>;

export const codeProof = z.object({ attemptId: id, code: field(readCode) });
export type CodeProof = z.input<typeof codeProof>;
export const deviceSecretProof = z.object({ deviceSecret: token });
/** Confirms a payment: the secret that biometrics or the PIN unlock or, on the web, the password. */
export const paymentProof = z.union([deviceSecretProof, z.object({ password })]);
export type PaymentProof = z.output<typeof paymentProof>;

export const CODE_REFUSALS = ['code_wrong', 'code_locked', 'code_expired', 'too_many_requests'] as const;
export const MAILS_A_CODE = {
  status: 202,
  reply: attempt,
  refusals: ['resend_too_soon', 'too_many_requests'],
} as const;

export const accountRoutes = {
  'POST /auth/signup': {
    summary: 'Start a sign-up and mail its code',
    access: 'public',
    body: signUpDetails.extend({ email, requestKey }),
    ...MAILS_A_CODE,
  },
  'PATCH /auth/signup': {
    summary: 'Correct the details of a sign-up that waits for its code. Mails nothing',
    access: 'public',
    body: signUpDetails.extend({ attemptId: id }),
    refusals: ['code_expired'],
  },
  'POST /auth/verify': {
    summary: 'Finish a sign-up with its code',
    access: 'public',
    body: codeProof.extend({ device }),
    reply: signedIn,
    refusals: CODE_REFUSALS,
  },
  'POST /auth/resend': {
    summary: 'Mail a new code for an attempt of any purpose',
    access: 'public',
    body: z.object({ attemptId: id }),
    ...MAILS_A_CODE,
    refusals: ['code_expired', ...MAILS_A_CODE.refusals],
  },
  'POST /auth/login': {
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email, password, device }),
    reply: signedIn,
    refusals: ['bad_credentials', 'too_many_requests'],
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens. Given `userId`, a refusal says whether that account is `deleted`',
    access: 'public',
    body: refreshTokenBody.extend({ userId: id.optional() }).nullish(),
    reply: tokens,
    refusals: ['not_signed_in'],
  },
  'POST /auth/logout': {
    summary: 'End the sign-in named by the refresh token, the cookie or the access token',
    access: 'public',
    body: refreshTokenBody.nullish(),
  },
  'POST /auth/reset': {
    summary: 'Start a password reset and mail its code',
    access: 'public',
    body: z.object({ email, language: language.default('en'), requestKey }),
    ...MAILS_A_CODE,
  },
  'POST /auth/reset/verify': {
    summary: 'Trade the code for a token that sets one new password',
    access: 'public',
    body: codeProof.extend({ requestKey }),
    reply: z.object({ resetToken: z.string() }),
    refusals: CODE_REFUSALS,
  },
  'POST /auth/reset/complete': {
    summary: 'Set the new password, end every other sign-in, and sign in',
    access: 'public',
    body: z.object({ resetToken: token, password: newPassword, device }),
    reply: signedIn,
    refusals: ['code_expired'],
  },
  'GET /profile': { summary: "The shopper's profile", access: 'shopper', reply: profile },
  'PATCH /profile': {
    summary: 'Change the profile. An empty or null phone removes it',
    access: 'shopper',
    body: z
      .strictObject({
        name: field(readName),
        phone: z.string().max(50).nullable(),
        language,
        theme,
        progressMail: z.boolean(),
      })
      .partial(),
    reply: profile,
  },
  'POST /account/email': {
    summary: 'Start a change of e-mail address and mail a code to the new one',
    access: 'shopper',
    body: z.object({ email, password, requestKey }),
    ...MAILS_A_CODE,
    refusals: ['password_wrong', ...MAILS_A_CODE.refusals],
  },
  'POST /account/email/verify': {
    summary: 'Finish a change of e-mail address',
    access: 'shopper',
    body: codeProof,
    reply: profile,
    refusals: CODE_REFUSALS,
  },
  'POST /account/password': {
    summary: 'Change the password, end every other sign-in and revoke device secrets',
    access: 'shopper',
    body: z.object({ currentPassword: password, password: newPassword }),
    refusals: ['password_wrong', 'too_many_requests'],
  },
  'GET /account/sign-ins': {
    summary: 'The devices that are signed in: this one, then those used most recently',
    access: 'shopper',
    reply: listOf(signedInDevice),
  },
  'DELETE /account/sign-ins': { summary: 'Sign out every other device', access: 'shopper' },
  'DELETE /account/sign-ins/:id': { summary: 'Sign out one device', access: 'shopper', params: idParams },
  'POST /account/device-secrets': {
    summary: 'Make a secret for this sign-in, for the device to keep behind biometrics or a PIN',
    access: 'shopper',
    body: z.object({ password, kind: z.enum(['biometric', 'pin']) }),
    status: 201,
    reply: z.object({ id: replyId, deviceSecret: z.string() }),
    refusals: ['password_wrong', 'too_many_requests'],
  },
  'DELETE /account/device-secrets/:id': { summary: 'Revoke a device secret', access: 'shopper', params: idParams },
} as const satisfies RouteTable;
