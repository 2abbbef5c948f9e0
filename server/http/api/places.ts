import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { searchPlaces } from '../../flows/catalogue/search-places';
import { savePostcodes } from '../../modules/places/postcodes';
import type { On } from './bind-route';

export function placeRoutes(on: On, { db }: Context): void {
  on('GET /geo/search', async ({ query }) => wholeList(await searchPlaces(db, query.q)));
  on('POST /staff/postcodes', async ({ body }) => ({ saved: await savePostcodes(db, body.items) }));
}
