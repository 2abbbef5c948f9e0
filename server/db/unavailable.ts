const CONNECTION_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0[123])$/;
/** node-postgres gives these no code. */
const CONNECTION_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Whether an error means that the database cannot be reached just now, not that the server has a fault. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return CONNECTION_CODE.test(code) || CONNECTION_MESSAGE.test(error.message) || isDatabaseUnavailable(error.cause);
}
