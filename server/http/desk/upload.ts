import type { FastifyRequest } from 'fastify';
import { invalid } from '../../refusal';
import { inputRefusal } from '../input-guard';

const FIELD_LIMITS = { files: 1, fields: 100 };

/** Reads a form with a file into the request's body, where the file is `base64` and its name `fileName`. */
export async function receiveFile(request: FastifyRequest, megabytes: number): Promise<void> {
  const body: Record<string, string[] | string> = {};
  const size = megabytes * 1024 * 1024;
  let isTooLarge = false;
  for await (const part of request.parts({ limits: { ...FIELD_LIMITS, fileSize: size, fieldSize: size } })) {
    // A preview sends what it showed back in this field.
    if (part.type === 'field' && part.fieldname === 'base64') {
      isTooLarge = part.valueTruncated;
      body.base64 = String(part.value);
      continue;
    }
    if (part.type === 'field') {
      body[part.fieldname] = [body[part.fieldname] ?? [], String(part.value)].flat();
      continue;
    }
    const bytes = await part.toBuffer();
    isTooLarge = part.file.truncated;
    if (!isTooLarge) Object.assign(body, { fileName: part.filename ?? '', base64: bytes.toString('base64') });
  }
  request.body = body;
  const refusal = isTooLarge
    ? invalid({ base64: 'invalid' }, `A file may take ${megabytes} MB at most`)
    : inputRefusal(request);
  if (refusal) throw refusal;
}
