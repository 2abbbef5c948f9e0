import type { Command } from 'commander';
import { registerAudit } from './audit';
import { registerCheckProcessor } from './check-processor';
import { registerOrders } from './orders';
import { registerPayments } from './payments';
import { registerImport } from './import/command';
import { registerPictures } from './pictures';
import { registerPostcodes } from './postcodes';
import { registerProducts } from './products';
import { registerBackup } from './backup';
import { registerReport } from './report';
import { registerServe } from './serve';
import { registerStaff } from './staff';
import { registerShoppers } from './shoppers';
import { registerStores } from './stores';
import { registerTickets } from './tickets';
import { registerBank } from './bank';

/** Each command imports its libraries inside its action, so that the others start quickly. */
export function registerCommands(program: Command): void {
  registerServe(program);
  registerBackup(program);
  registerStaff(program);
  registerStores(program);
  registerImport(program);
  registerProducts(program);
  registerPictures(program);
  registerPostcodes(program);
  registerOrders(program);
  registerPayments(program);
  registerReport(program);
  registerBank(program);
  registerAudit(program);
  registerCheckProcessor(program);
  registerTickets(program);
  registerShoppers(program);
}
