import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  password_too_weak: 400,
  invalid_password_token: 400,
  invalid_one_time_code: 400,
  challenge_expired: 400,
  wrong_current_password: 400,
  plugin_tls_required: 400,
  invalid_credentials: 401,
  token_invalid: 401,
  token_expired: 401,
  account_deactivated: 401,
  forbidden: 403,
  read_only: 403,
  not_group_owner: 403,
  not_message_author: 403,
  link_invalid: 403,
  removed_from_call: 403,
  not_found: 404,
  extension_not_found: 404,
  unknown_meeting_code: 404,
  meeting_cancelled: 409,
  meeting_ended: 409,
  email_taken: 409,
  extension_taken: 409,
  last_admin: 409,
  email_recently_changed: 409,
  import_invalid: 409,
  member_unavailable: 409,
  group_full: 409,
  owner_must_transfer: 409,
  edit_window_expired: 409,
  message_not_editable: 409,
  conversation_archived: 409,
  reaction_limit_reached: 409,
  extension_unavailable: 409,
  member_busy: 409,
  call_full: 409,
  conference_full: 409,
  call_not_ringing: 409,
  exchange_unreachable: 409,
  phone_limit_reached: 409,
  plugin_disabled: 409,
  plugin_not_connected: 409,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  // A provider's failure is never passed on with its own status: a 401 would sign the member out.
  plugin_credentials_rejected: 424,
  plugin_access_denied: 424,
  plugin_item_missing: 424,
  plugin_name_taken: 424,
  plugin_storage_full: 424,
  plugin_directory_too_large: 424,
  plugin_unreachable: 424,
  plugin_timeout: 424,
  plugin_tls_failed: 424,
  plugin_redirected: 424,
  plugin_bad_response: 424,
  mail_rejected: 424,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const apiErrorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    field: z.string().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ApiErrorBody' });
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
