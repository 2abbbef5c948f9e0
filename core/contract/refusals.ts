/** Every reason for which the server says no, with its status. The app translates the code. */
export const REFUSAL_STATUS = {
  invalid: 400,
  not_signed_in: 401,
  bad_credentials: 401,
  bad_staff_key: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  limit_reached: 422,
  server_error: 500,
  unavailable: 503,

  code_wrong: 422,
  code_locked: 423,
  code_expired: 410,
  resend_too_soon: 429,
  password_wrong: 422,
  proof_refused: 422,
  member_exists: 409,

  active_orders: 409,
  payment_in_flight: 409,
  deletion_requested: 409,

  barcode_check_digit: 422,
  code_unknown: 422,

  key_reused: 422,
  outside_delivery_area: 422,
  pickup_unavailable: 422,
  quote_changed: 409,
  too_many_unpaid: 409,
  not_cancellable: 409,
  retry_closed: 409,
  not_payable: 409,
  illegal_move: 409,
  over_limit: 409,
  order_changed: 409,
  substitute_refused: 422,
  refund_too_large: 409,

  wallet_too_low: 402,
  card_declined: 402,
  card_expired: 422,
  cards_unavailable: 422,
  qr_unknown: 404,
  qr_expired: 410,
  qr_used: 409,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;
