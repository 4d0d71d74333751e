import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema } from '../common/pagination.js';

export const platformSchema = z.enum(['ios', 'android', 'web']).meta({ id: 'Platform' });

const deviceSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    platform: platformSchema,
    name: z.string().nullable(),
    pushEndpoint: z.string().nullable(),
    lastSeen: timestampSchema,
    createdAt: timestampSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = createListSchema(deviceSchema).meta({ id: 'DeviceList' });
export type DeviceList = z.infer<typeof deviceListSchema>;
