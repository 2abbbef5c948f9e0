import { beforeAll, expect, test } from 'vitest';
import { importStatement, referenceOf, waitingEntries } from '../support/bank';
import { deskVisitor } from '../support/desk';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';
import { camt } from '../support/statement-files';

const server = useServer();
let ann, desk;

beforeAll(async () => {
  ann = await server.signUp();
  desk = deskVisitor(server, await addMember(server, 'manager'));
});

async function preview(bytes: Buffer, encoding = 'utf-8'): Promise<string> {
  const upload = { fileName: 'january.csv', base64: bytes.toString('base64'), encoding };
  return (await desk.submit('/desk/bank', 'preview', upload)).body;
}

test('a preview says how to mend names whose letters were lost', async () => {
  const bytes = Buffer.from('Date;Name;Amount\n14.01.2027;Zoë;5,00', 'latin1');
  expect(await preview(bytes)).toContain('choose another encoding under “More options”');
  expect(await preview(bytes, 'windows-1252')).not.toContain('choose another encoding');
});

test.each([
  [
    'Date;Amount\n04.01.2027;<b>5',
    /Row 2, column &quot;Amount&quot;: &quot;&lt;b&gt;5&quot; is not an amount\. Nothing was/,
  ],
  ['', /january\.csv is empty\. Nothing was/],
])('the desk says why it cannot read %j', async (text, why) => {
  expect(await preview(Buffer.from(text))).toMatch(why);
});

test('a waiting entry at the desk links to its sender, names a wrong wallet on its field, and is logged', async () => {
  await ok(importStatement(server, camt([{ day: '2027-01-04', amount: '31.17', text: 'No reference' }])));
  const [{ id }] = await waitingEntries(server);
  const { body } = await desk.submit('/desk/bank', 'assign', { id, reference: 'nobody@example.test' });
  expect(body).toContain('href="/desk/shoppers?q=Zo%C3%AB+Sender"');
  expect(body).toMatch(/aria-invalid[^>]*value="nobody@example.test".*No wallet was found/s);
  await desk.submit('/desk/bank', 'assign', { id, reference: ann.email });
  expect((await ok(server.staff('GET /staff/log'))).items[0].detail).toBe('31.17 · 2027-01-04');
});

test("a store's manager reads in the log who topped up at its till", async () => {
  const store = await server.openStore();
  const { token } = await addMember(server, 'manager', [store]);
  await ok(
    server.call('POST /staff/wallet-credits', { token, body: { reference: await referenceOf(ann), amount: '7.00' } }),
  );
  expect((await ok(server.call('GET /staff/log', { token }))).items[0]).toMatchObject({
    storeId: store.id,
    detail: '7.00',
  });
});
