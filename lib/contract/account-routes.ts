import { z } from 'zod';
import {
  deleteAccountSchema,
  deviceTokenSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from './account';
import { emptySchema } from './fields';
import type { Route } from './route';

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: '/api/sign-up',
    access: 'public',
    summary: 'Create an account and sign in',
    body: signUpSchema,
    reply: signedInSchema,
  },
  signIn: {
    method: 'POST',
    path: '/api/sign-in',
    access: 'public',
    summary: 'Exchange an e-mail address and password for a token',
    body: signInSchema,
    reply: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/api/sign-out',
    access: 'user',
    summary: 'End this token, and forget the device that registered under it',
    reply: emptySchema,
  },
  forgotPassword: {
    method: 'POST',
    path: '/api/forgot-password',
    access: 'public',
    summary: 'Mail a reset link; the reply is the same for an unknown address',
    body: forgotPasswordSchema,
    reply: emptySchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/api/reset-password',
    access: 'public',
    summary: "Set a new password with the mail's token, and end every sign-in",
    body: resetPasswordSchema,
    reply: emptySchema,
  },
  getAccount: {
    method: 'GET',
    path: '/api/account',
    access: 'user',
    summary: 'The user that this token belongs to',
    reply: z.object({ user: userSchema }),
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/account/delete',
    access: 'user',
    summary: 'Remove the account and every row of it',
    body: deleteAccountSchema,
    reply: emptySchema,
  },
  putDeviceToken: {
    method: 'PUT',
    path: '/api/device-token',
    access: 'user',
    summary: 'Register this device',
    body: deviceTokenSchema,
    reply: emptySchema,
  },
} as const satisfies Record<string, Route>;
