import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Requests are checked, and replies cut to the contract's fields, by schemas that are compiled at their first use. */
export function useContractSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    let validate: ReturnType<typeof validatorCompiler> | undefined;
    return (data) => (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(data);
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    // Fastify takes bytes too. Text would be encoded once each for its tag, its length and the socket.
    return (reply) => Buffer.from(JSON.stringify((compiled ??= z.compile(schema)).parse(reply))) as unknown as string;
  });
}
