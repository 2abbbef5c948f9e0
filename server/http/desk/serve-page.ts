// Serves one page: shows it, takes its forms, and shows it again when a form is refused.
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Lru } from 'toad-cache';
import { keyedHash } from '../../config/secrets';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { refusalFor } from '../errors';
import { isOurForm } from '../pages/form-guard';
import { setDeskCookie } from './cookies';
import { problemView, sendDeskPage } from './frame';
import { stampShown } from './live';
import { type Download, type Guest, type Outcome, type Page, SIGN_IN_PATH, type View } from './page';
import { sendAgainView } from './send-again';
import { readTyped } from './typed';
import { receiveFile } from './upload';
import { meetGuest } from './visit';

const REPEAT_WINDOW_MS = 60_000;
const recentPosts = new Lru<Promise<Outcome>>(1000, REPEAT_WINDOW_MS);

/** A double tap posts one form twice. The second post does nothing, and shares the outcome of the first. */
function onlyOnce(post: string, act: () => Promise<Outcome>): Promise<Outcome> {
  const outcome = recentPosts.get(post) ?? act();
  recentPosts.set(post, outcome);
  outcome.catch(() => recentPosts.delete(post));
  return outcome;
}

function send(reply: FastifyReply, visitor: Guest, shown: View | Download): FastifyReply {
  if ('title' in shown) return sendDeskPage(reply, visitor, shown);
  return reply
    .type(shown.type)
    .header('content-disposition', `attachment; filename="${shown.fileName.replace(/[^\w.-]+/g, '-')}"`)
    .header('cache-control', 'no-store')
    .send(shown.content);
}

export function servePage<Visitor extends Guest>(
  app: FastifyInstance,
  ctx: Context,
  page: Page<Visitor>,
  admit: (guest: Guest, reply: FastifyReply) => Promise<Visitor>,
): void {
  const forms = new Map(Object.entries(page.forms ?? {}));

  async function errorHandler(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const refusal = refusalFor(error, request);
    // The rate limit refuses before cookies are read. Such a visitor is answered as a guest, without the database.
    const isRateLimited = !request.cookies;
    request.cookies ??= {};
    const typed = readTyped(request.body);
    const refused = { refusal, typed: isOurForm(ctx, request, typed.text('_token')) ? typed : undefined };
    if (refusal.code === 'not_signed_in') {
      if (!refused.typed) return reply.redirect(`${SIGN_IN_PATH}?${new URLSearchParams({ next: request.url })}`, 303);
      const signedOut = meetGuest(ctx, request, reply);
      return send(reply.code(refusal.status), signedOut, sendAgainView(signedOut, typed));
    }
    const guest = { ...meetGuest(ctx, request, reply), refused };
    const visitor = isRateLimited ? undefined : await admit(guest, reply).catch(() => undefined);
    const showAgain = async (): Promise<View | Download | undefined> =>
      visitor && request.method === 'POST' ? page.show(visitor) : undefined;
    const view = await showAgain().catch(() => undefined);
    return send(reply.code(refusal.status), visitor ?? guest, view ?? problemView(guest));
  }
  const options = { schema: { hide: true }, errorHandler };

  app.get(page.path, options, async (request, reply) => {
    const visitor = await admit(meetGuest(ctx, request, reply), reply);
    const stamp = stampShown(request);
    if (stamp && stamp === (await page.stamp?.(visitor)))
      return reply.code(204).header('cache-control', 'no-store').send();
    return send(reply, visitor, await page.show(visitor));
  });

  app.post(page.path, options, async (request, reply) => {
    const visitor = await admit(meetGuest(ctx, request, reply), reply);
    // Only after the visitor is admitted, so that a stranger cannot make the server hold a file.
    if (page.uploadMegabytes && request.isMultipart()) await receiveFile(request, page.uploadMegabytes);
    const typed = readTyped(request.body);
    const act = forms.get(typed.text('_form'));
    if (!act || !isOurForm(ctx, request, typed.text('_token'))) {
      throw new Refusal('forbidden', 'The form is not ours', { reason: 'stale_form' });
    }
    const post = keyedHash(ctx, 'desk-post', request.url, JSON.stringify(request.body));
    const { goTo = request.url, notice, token, view } = await onlyOnce(post, () => act(visitor, typed));
    if (view) {
      recentPosts.delete(post);
      return send(reply, visitor, view);
    }
    if (notice) setDeskCookie(ctx, reply, 'notice', notice);
    if (token !== undefined) setDeskCookie(ctx, reply, 'token', token);
    return reply.redirect(goTo, 303);
  });
}
