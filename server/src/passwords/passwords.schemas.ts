import { z } from 'zod';
import { createTextSchema } from '../common/common.schemas.js';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

export const passwordSchema = createTextSchema({ maxLength: MAX_PASSWORD_LENGTH });

/** The service checks the minimum, so that a short password gets `password_too_weak`. */
const newPasswordSchema = createTextSchema({ minLength: 0, maxLength: MAX_PASSWORD_LENGTH }).describe(
  `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} code points`,
);

export const setPasswordRequestSchema = z
  .object({ token: z.string().trim(), password: newPasswordSchema })
  .meta({ id: 'SetPasswordRequest' });
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;

export const setPasswordResultSchema = z.object({ email: z.string() }).meta({ id: 'SetPasswordResult' });
export type SetPasswordResult = z.infer<typeof setPasswordResultSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
