import { z } from 'zod';
import { latitudeSchema, longitudeSchema, uuidSchema } from '../common/common.schemas.js';
import { languageSchema, nameSchema } from '../users/users.schemas.js';

const MIN_MAP_ZOOM = 2;
const MAX_MAP_ZOOM = 18;

const mapAreaSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    zoom: z.number().min(MIN_MAP_ZOOM).max(MAX_MAP_ZOOM),
  })
  .meta({ id: 'MapArea' });

/** The fields that an admin can change. */
export const organisationSettingsSchema = z
  .object({
    name: nameSchema,
    defaultLanguage: languageSchema,
    defaultMapArea: mapAreaSchema,
    archiveNewConversations: z.boolean(),
  })
  .meta({ id: 'OrganisationSettings' });
export type OrganisationSettings = z.infer<typeof organisationSettingsSchema>;

/** Readable without sign-in. */
export const organisationSchema = organisationSettingsSchema
  .omit({ archiveNewConversations: true })
  .extend({
    id: uuidSchema,
    serverUrl: z.string(),
    pluginsEnabled: z.array(z.string()),
    hasPhoneExchange: z.boolean(),
  })
  .meta({ id: 'Organisation' });
export type Organisation = z.infer<typeof organisationSchema>;

export const updateOrganisationRequestSchema = organisationSettingsSchema
  .partial()
  .meta({ id: 'UpdateOrganisationRequest' });
export type UpdateOrganisationRequest = z.infer<typeof updateOrganisationRequestSchema>;
