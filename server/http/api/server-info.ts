import type { Context } from '../../context';
import type { On } from './bind-route';

export function serverInfoRoutes(on: On, ctx: Context): void {
  on('GET /config', () => {
    const { currency, publicUrl, operatorName, operatorContact, retentionYears } = ctx.deployment;
    const modes = { cardsEnabled: ctx.cardProcessor !== null, demo: ctx.demo !== undefined };
    return { currency, publicUrl, operatorName, operatorContact, retentionYears, ...modes };
  });
}
