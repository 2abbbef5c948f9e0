export const CODE_LENGTH = 6;
export const CODE_TRIES = 5;
export const CODE_LIFETIME_SECONDS = 600;
export const CODE_RESEND_SECONDS = 60;
/** How long a right code stays good for the step after it, such as choosing a new password. */
export const PASS_LIFETIME_SECONDS = 900;
export const MAILED_LINK_HOURS = 2;

export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
export const NAME_MAX_LENGTH = 100;
export const EMAIL_MAX_LENGTH = 254;

export const ADDRESSES_MAX = 50;
export const ADDRESS_TEXT_MAX_LENGTH = 200;
export const TICKET_SUBJECT_MAX_LENGTH = 150;
export const TICKET_MESSAGE_MAX_LENGTH = 5000;

export const SEARCH_MIN_LENGTH = 2;
export const SEARCH_MAX_LENGTH = 100;
export const PAGE_SIZE = 24;
export const PAGE_MAX_SIZE = 100;

export const CART_MAX_LINES = 200;
export const CART_MAX_EDITS = 500;
/** For each shopper, of favourites and of stock alerts. */
export const PRODUCT_MARKS_MAX = 500;
export const STOCK_MAX = 10_000_000;
export const LOW_STOCK = 5;
export const PRODUCT_BATCH_MAX_ITEMS = 1000;
export const PRODUCT_MAX_BARCODES = 500;
export const PRODUCT_MAX_PICTURES = 10;
export const PICTURE_MAX_MEGABYTES = 20;

export const TOP_UP_MIN_CENTS = 100;
export const TOP_UP_MAX_CENTS = 100_000;
export const PAYMENT_RETRY_MINUTES = 15;
export const UNPAID_ORDERS_MAX = 3;
export const UNPAID_GRACE_HOURS = 48;
export const ORDER_NOTE_MAX_LENGTH = 500;
export const REFUND_REASON_MAX_LENGTH = 200;
export const PICK_MAX_GRAMS = 1_000_000;
export const QR_LIFETIME_SECONDS = 300;
export const SAVED_CARDS_MAX = 20;
