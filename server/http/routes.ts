import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createRouteBinder } from './bind-route';
import { registerDemoDesk } from './desk/routes';
import { catalogueRoutes } from './routes/catalogue';
import { cartRoutes } from './routes/cart';
import { placeRoutes } from './routes/places';
import { pictureRoutes } from './routes/pictures';
import { staffCatalogueRoutes } from './routes/staff-catalogue';
import { authRoutes } from './routes/auth';
import { accountRoutes } from './routes/account';
import { addressRoutes } from './routes/addresses';
import { orderEventRoutes } from './routes/order-events';
import { orderRoutes } from './routes/orders';
import { paymentRoutes } from './routes/payments';
import { demoRoutes } from './routes/demo';
import { serverInfoRoutes } from './routes/server-info';

export async function registerRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  const on = createRouteBinder(app, ctx);
  serverInfoRoutes(on, ctx);
  catalogueRoutes(on, ctx);
  staffCatalogueRoutes(on, ctx);
  placeRoutes(on, ctx);
  cartRoutes(on, ctx);
  pictureRoutes(app, ctx);
  authRoutes(on, ctx);
  accountRoutes(on, ctx);
  addressRoutes(on, ctx);
  orderRoutes(on, ctx);
  await orderEventRoutes(on, ctx, app);
  paymentRoutes(on, ctx);
  demoRoutes(on, ctx);
  await registerDemoDesk(app, ctx);
}
