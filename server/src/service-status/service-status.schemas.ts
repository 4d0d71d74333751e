import { z } from 'zod';
import { createListSchema } from '../common/pagination.js';

const endpointStateSchema = z.enum(['reachable', 'unreachable', 'rejected', 'unchecked']).meta({
  id: 'EndpointState',
  description:
    '`rejected`: it answers, but refuses the credentials or settings. `unchecked`: a wildcard host.',
});
export type EndpointState = z.infer<typeof endpointStateSchema>;

const endpointStatusSchema = z
  .object({ address: z.string().describe('Never includes credentials'), state: endpointStateSchema })
  .meta({ id: 'EndpointStatus' });
export type EndpointStatus = z.infer<typeof endpointStatusSchema>;

const serviceStatusSchema = z
  .object({
    service: z.enum(['mail', 'phone_push', 'web_push', 'conferencing', 'turn']).meta({ id: 'ServiceName' }),
    endpoints: z.array(endpointStatusSchema).describe('Empty while the service is not configured'),
  })
  .meta({ id: 'ServiceStatus' });

export const serviceStatusListSchema = createListSchema(serviceStatusSchema).meta({
  id: 'ServiceStatusList',
});
export type ServiceStatusList = z.infer<typeof serviceStatusListSchema>;
