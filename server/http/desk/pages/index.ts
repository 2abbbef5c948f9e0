import type { DeskPage } from '../page';
import { logPage } from './log';
import { ORDER_PAGES } from './orders';
import { priceListPage, uploadPage } from './price-lists';
import { newProductPage, productPage } from './product';
import { catalogueDownloadPage, productsPage } from './products';
import { reportDownloadPage, reportPage } from './report';
import { shopperExportPage, shopperPage, shoppersPage } from './shoppers';
import { memberPage, staffPage } from './staff';
import { newStorePage, storeSettingsPage, storesPage } from './stores';
import { ticketPage, ticketsPage } from './tickets';
import { timesPage } from './times';
import { bankPage } from './bank';
import { owedPage } from './owed';
import { tillPage } from './till';

/** Every page behind the sign-in. Their tabs appear in this order. */
// prettier-ignore
export const DESK_PAGES: DeskPage[] = [
  ...ORDER_PAGES,
  productsPage, productPage, newProductPage, catalogueDownloadPage, uploadPage, priceListPage,
  ticketsPage, ticketPage,
  reportPage, reportDownloadPage,
  tillPage, bankPage, owedPage,
  timesPage,
  storeSettingsPage, storesPage, newStorePage,
  shoppersPage, shopperPage, shopperExportPage,
  staffPage, memberPage,
  logPage,
];
