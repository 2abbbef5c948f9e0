import type { Job } from '../../context';
import { pictureAddress } from '../../modules/catalogue/picture-url';
import { keepPictures, lockUnusedPictures, removeUnusedPictures } from '../../modules/catalogue/unused-pictures';
import { thumbnailsInOrders } from '../../modules/orders/read-orders';

const thumbnail = (hash: string): string => pictureAddress({ hash, small: true });

/** An order never changes, so a picture that one shows is kept for good. */
export const dropUnusedPictures: Job = {
  name: 'drop-unused-pictures',
  everySeconds: 86_400,
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      const unused = await lockUnusedPictures(tx, clock.now());
      if (unused.length === 0) return;
      const shown = await thumbnailsInOrders(tx, unused.map(thumbnail));
      const kept = unused.filter((hash) => shown.has(thumbnail(hash)));
      await keepPictures(tx, kept);
      await removeUnusedPictures(tx, unused, clock.now());
    }),
};
