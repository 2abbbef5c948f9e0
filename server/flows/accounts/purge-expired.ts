import type { Job } from '../../context';
import { purgeCodes } from '../../modules/codes';
import { purgeVisits } from '../../modules/codes/deletion-visits';
import { purgeLimits } from '../../modules/limits';
import { purgeIdleSignIns } from '../../modules/sign-ins';

export const purgeExpired: Job = {
  name: 'purge-expired',
  everySeconds: 600,
  async run({ db, clock }) {
    await purgeCodes(db, clock.now());
    await purgeVisits(db, clock.now());
    await purgeLimits(db, clock.now());
    await purgeIdleSignIns(db, clock.now());
  },
};
