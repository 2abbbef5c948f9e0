import type { DeskPage } from '../../page';
import { boardPage, storeBoardPage } from './board';
import { closePage } from './close';
import { payPage, requestPage } from './handover';
import { orderPage } from './order';
import { pickLinePage } from './pick-line';
import { receiptPage } from './receipt';
import { refundPage } from './refund';
import { totalsPage } from './totals';

/** The pages under the board's tab. */
export const ORDER_PAGES: DeskPage[] = [
  boardPage,
  storeBoardPage,
  totalsPage,
  orderPage,
  pickLinePage,
  payPage,
  requestPage,
  refundPage,
  closePage,
  receiptPage,
];
