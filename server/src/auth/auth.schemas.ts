import { z } from 'zod';
import { createTextSchema, normaliseNumericCode, uuidSchema } from '../common/common.schemas.js';
import { platformSchema } from '../devices/devices.schemas.js';
import { passwordSchema } from '../passwords/passwords.schemas.js';
import { MAX_EMAIL_LENGTH, optionalNameSchema, userSchema } from '../users/users.schemas.js';

export const ONE_TIME_CODE_LENGTH = 6;

/** Accepts a code as it is pasted: with spaces, dashes or full-width digits. */
const oneTimeCodeSchema = z
  .string()
  .transform(normaliseNumericCode)
  .pipe(z.string().length(ONE_TIME_CODE_LENGTH).regex(/^\d+$/, 'must contain only digits'));

export const loginRequestSchema = z
  .object({
    username: createTextSchema({ maxLength: MAX_EMAIL_LENGTH, trim: true }).toLowerCase(),
    password: passwordSchema,
  })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const signInChallengeSchema = z.object({ challengeId: uuidSchema }).meta({ id: 'SignInChallenge' });
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

export const verifyRequestSchema = z
  .object({
    challengeId: uuidSchema,
    oneTimeCode: oneTimeCodeSchema,
    platform: platformSchema,
    deviceName: optionalNameSchema.optional(),
  })
  .meta({ id: 'VerifyRequest' });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const signInResultSchema = z
  .object({ accessToken: z.string(), deviceId: uuidSchema, user: userSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;
