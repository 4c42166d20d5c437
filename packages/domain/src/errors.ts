/** Every expected failure, with the HTTP status that carries it. The app translates the code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthenticated: 401,
  not_allowed: 403,
  not_found: 404,
  report_gone: 410,
  too_large: 413,
  app_outdated: 426,
  rate_limited: 429,
  internal: 500,
  busy: 503,

  sign_in_expired: 400,
  sign_in_unavailable: 502,
  insurer_unavailable: 502,
  signature_invalid: 401,

  time_in_future: 422,
  report_quota_exceeded: 429,
  join_code_taken: 409,
  join_code_invalid: 404,
  join_attempts_exceeded: 429,
  report_not_arrived: 404,
  own_report: 409,
  report_closed: 409,
  original_accepted: 409,
  report_incomplete: 409,
  stale_revision: 409,
  not_a_draft: 409,
  report_full: 409,
  report_signed: 409,
  signed_version_mismatch: 422,
  lookup_quota_exceeded: 429,

  photo_limit: 409,
  video_limit: 409,
  document_limit: 409,
  media_too_large: 413,
  video_too_long: 422,
  media_wrong_type: 422,
  media_damaged: 422,
  media_hash_mismatch: 422,
  image_dimensions: 422,
  upload_url_expired: 403,
  disk_full: 507,

  query_quota_exceeded: 429,
  email_code_wrong: 422,
  email_code_expired: 422,
  email_quota_exceeded: 429,
  email_refused: 422,
  mail_unavailable: 502,
  deletion_pending: 403,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type GoneReason = 'deleted' | 'departed' | 'expired';

export interface ErrorBody {
  code: ErrorCode;
  /** With `report_gone`: why the report was taken from this driver on purpose. */
  gone?: GoneReason;
  /** With `invalid_request`: which value was refused and why. Never the value itself. */
  field?: string;
  reason?: string;
}
