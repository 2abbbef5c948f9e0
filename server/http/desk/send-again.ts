import { html } from '../../text/html';
import { button } from './forms';
import { type Guest, SIGN_IN_PATH, type View } from './page';
import type { Typed } from './typed';

/** Holds a form that was posted after its sign-in had ended, so that nothing has to be typed again. */
export function sendAgainView({ t, request }: Guest, typed: Typed): View {
  const fields = Object.keys(request.body as object).map((name) =>
    typed.list(name).map((value) => html`<input type="hidden" name="${name}" value="${value}" />`),
  );
  const body = html`<form method="post" class="card">
    ${fields}
    <p>${t('desk:frame.keptForYou')}</p>
    <div class="actions">
      <a class="button" href="${SIGN_IN_PATH}" target="_blank">${t('desk:frame.signInAgain')}</a>
      ${button(t('desk:frame.sendAgain'), { look: 'quiet' })}
    </div>
  </form>`;
  return { title: t('desk:frame.signInEnded'), body };
}
