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
    // A frozen reply comes from a cache and will be sent again, so its text is kept for as long as it lives.
    const texts = new WeakMap<object, string>();
    return (reply: object) => {
      const text = texts.get(reply) ?? JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
      if (reply instanceof Object && Object.isFrozen(reply)) texts.set(reply, text);
      return text;
    };
  });
  // Left as text, a reply would be encoded three times: for its ETag, for its length and for the socket.
  app.addHook('onSend', (_request, _reply, payload, done) => {
    done(null, typeof payload === 'string' ? Buffer.from(payload) : payload);
  });
}
