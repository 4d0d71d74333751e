import { z } from 'zod';
import { uuidSchema } from '../common/common.schemas.js';

export const organisationSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    serverUrl: z.string(),
    defaultLanguage: z.string(),
    pluginsEnabled: z.array(z.string()),
  })
  .meta({ id: 'Organisation' });
export type Organisation = z.infer<typeof organisationSchema>;
