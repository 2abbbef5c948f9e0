import type { Job } from '../context';
import { finishRequestedDeletions, purgeAfterRetention } from '../flows/privacy/delete-account';
import { logDeletions } from '../flows/privacy/deletion-log';
import { dropUnusedPictures } from '../flows/catalogue/drop-pictures';
import { applyPriceLists, purgePriceLists } from '../flows/catalogue/price-lists';
import { mailStockAlerts } from '../flows/catalogue/product-marks';
import { purgeExpired } from '../flows/accounts/purge-expired';
import { purgeStaffRecords } from '../flows/staff/perform';
import { sendMail } from '../modules/mail';
import { moneyJobs } from './money';

/** Listed so that a job comes after those that make work for it. */
export const jobs: readonly Job[] = [
  ...moneyJobs,
  purgeExpired,
  purgeStaffRecords,
  finishRequestedDeletions,
  logDeletions,
  purgeAfterRetention,
  dropUnusedPictures,
  applyPriceLists,
  purgePriceLists,
  mailStockAlerts,
  sendMail,
];
