import { CARD_THAT_PAYS, newEmail, ok, PASSWORD } from '../support/shop';
import { device, shop } from './support';
import { launch, timesSent } from './support/accounts';

/** The server carries out each of these requests, in turn, and the phone never hears of it. */
function loseReplies(...requests: string[]) {
  const network = globalThis.fetch;
  globalThis.fetch = async (url, init) => {
    const reply = await network(url, init);
    if (`${init?.method} ${String(url).replace(`${shop.url}/api`, '')}` !== requests[0]) return reply;
    requests.shift();
    throw new TypeError('Network request failed');
  };
}

test('a lost reply doubles nothing and strands nobody, from sign-up to a deletion made elsewhere', async () => {
  const email = newEmail();
  const password = 'figs and dates 77';
  device.biometrics.enrolled = false;
  const app = await launch('/sign-up');
  const fill = async (form, fields) => {
    for (const [name, text] of Object.entries(fields)) await app.type(`${form}-${name}`, text as string);
  };

  await fill('sign-up', { name: 'Ann', email, password: PASSWORD });
  loseReplies('POST /auth/signup');
  await app.tap('sign-up-submit');
  await app.see('sign-up-submit-failure');
  await app.tap('sign-up-submit');
  await app.see('code-input');
  await app.type('code-input', await shop.lastCode(email));
  await app.see('shop-screen');
  expect(await shop.mailTo(email)).toHaveLength(1);

  await app.open('/change-password');
  await fill('change-password', { current: PASSWORD, new: password });
  loseReplies('POST /account/password');
  await app.tap('change-password-submit');
  await app.screen.findByText('Your password has been changed.');
  expect(await shop.mailTo(email)).toHaveLength(2);
  const { accessToken: token } = await ok(shop.call('POST /auth/login', { body: { email, password } }));
  const elsewhere = (route, body = undefined) => ok(shop.call(route, { token, body }));

  expect((await elsewhere('GET /account/sign-ins')).items[1].device).toMatch(/^iPhone, |, Android$/);

  // Here the look for the address is lost too, so the shopper saves again.
  await app.open('/address/new');
  await fill('address', { line1: 'Damrak 1', postcode: '1012', city: 'Amsterdam' });
  loseReplies('POST /addresses', 'GET /addresses');
  await app.tap('address-save');
  await app.see('address-failure');
  await app.tap('address-save');
  await app.screen.findByText('Address saved');
  expect(timesSent('POST /api/addresses')).toBe(1);

  await app.open('/top-up?amount=20');
  await fill('card', { number: CARD_THAT_PAYS, expiry: '1298', cvc: '737' });
  app.fireEvent(await app.see('card-save'), 'valueChange', true);
  loseReplies('POST /cards', 'POST /wallet/topup');
  await app.tap('top-up-submit');
  await app.screen.findByText('€20.00 added to your wallet');
  expect((await elsewhere('GET /cards')).items).toHaveLength(1);
  expect((await elsewhere('GET /wallet')).balance).toBe('20.00');

  await app.open('/new-ticket');
  await fill('ticket', { subject: 'Eggs', message: 'Two were broken. ' });
  loseReplies('POST /support/tickets');
  await app.tap('ticket-submit');
  await app.screen.findByText(/^Sent\./);
  expect((await elsewhere('GET /support/tickets')).items).toHaveLength(1);

  const newAddress = newEmail();
  await app.open('/change-email');
  await fill('change-email', { address: newAddress, password });
  await app.tap('change-email-submit');
  await app.see('code-input');
  loseReplies('POST /account/email/verify');
  await app.type('code-input', await shop.lastCode(newAddress));
  await app.screen.findByText('Your e-mail address has been changed.');

  const { attemptId } = await elsewhere('POST /account/deletion/code');
  await elsewhere('DELETE /account', { attemptId, code: await shop.lastCode(newAddress) });
  expect(await app.see('welcome-notice')).toHaveTextContent(/Your account has been deleted/);
});
