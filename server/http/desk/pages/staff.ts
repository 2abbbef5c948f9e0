import type { Sent } from '../../../../core/contract';
import { type Member, STAFF_ROLES, type StaffRole } from '../../../../core/contract/staff';
import { PAGE_MAX_SIZE } from '../../../../core/rules/limits';
import { findStores } from '../../../modules/catalogue/stores';
import { found } from '../../../refusal';
import { type HtmlPart, html } from '../../../text/html';
import { askFirst, button, type Fields, form } from '../forms';
import type { DeskPage, Visit } from '../page';
import { card, emailLink, link, table } from '../parts';
import type { Typed } from '../typed';

const STAFF_PATH = '/desk/staff';

/** The members, and the names of the stores that can be ticked: the first page of them, and any that a member has. */
async function readStaff({ call, ctx }: Visit): Promise<{ members: Member[]; storeNames: Map<string, string> }> {
  const { items: members } = await call('GET /staff/members');
  const { items: stores } = await call('GET /staff/stores', { query: { limit: PAGE_MAX_SIZE } });
  const theirs = await findStores(
    ctx.db,
    members.flatMap(({ storeIds }) => storeIds ?? []),
  );
  return { members, storeNames: new Map([...stores, ...theirs].map(({ id, name }) => [id, name])) };
}

function accessFields({ t }: Visit, { group }: Fields, storeNames: Map<string, string>): HtmlPart {
  return [
    group(
      'radio',
      'role',
      t('desk:staff.role'),
      STAFF_ROLES.map((role) => [role, t(`desk:staff.roles.${role}`)]),
      { hint: t('desk:staff.roleHint') },
    ),
    group(
      'radio',
      'reach',
      t('desk:staff.worksAt'),
      [
        ['all', t('desk:staff.allStores')],
        ['some', t('desk:staff.someStores')],
      ],
      { hint: t('desk:staff.reachHint') },
    ),
    group('checkbox', 'storeIds', t('desk:staff.stores'), [...storeNames], {
      whenInvalid: t('desk:staff.storesInvalid'),
    }),
  ];
}

function readDetails(typed: Typed): Required<Sent<'PATCH /staff/members/:id', 'body'>> {
  const ticked = typed.list('storeIds');
  // "All stores" with some of them ticked is unclear. An empty list is refused on its field, which asks what was meant.
  const everyStore = ticked.length > 0 ? [] : null;
  return {
    name: typed.text('name'),
    role: typed.text('role') as StaffRole,
    storeIds: typed.text('reach') === 'all' ? everyStore : ticked,
  };
}

export const staffPage: DeskPage = {
  path: STAFF_PATH,
  needs: 'GET /staff/members',
  tab: 'desk:staff.title',
  async show(visit) {
    const { t, language } = visit;
    const { members, storeNames } = await readStaff(visit);
    const storesOf = ({ storeIds }: Member): string =>
      storeIds
        ? new Intl.ListFormat(language).format(storeIds.map((id) => storeNames.get(id) ?? id))
        : t('desk:staff.allStores');
    const list = table(
      members,
      [
        [t('desk:staff.name'), ({ id, name }) => link(`${STAFF_PATH}/${id}`, name)],
        [t('desk:staff.email'), ({ email }) => html`<bdi>${email}</bdi>`],
        [t('desk:staff.role'), ({ role }) => t(`desk:staff.roles.${role}`)],
        [t('desk:staff.stores'), storesOf],
      ],
      '',
    );
    const adding = form(visit, { name: 'add', values: { role: 'picker', reach: 'all' } }, (fields) => [
      html`<div class="columns">
        ${fields.input('name', t('desk:staff.name'))} ${fields.input('email', t('desk:staff.email'), { kind: 'email' })}
      </div>`,
      accessFields(visit, fields, storeNames),
      html`<p class="hint">${t('desk:staff.howToSignIn', { url: `${visit.ctx.deployment.publicUrl}/desk` })}</p>`,
      button(t('desk:staff.add')),
    ]);
    return { title: t('desk:staff.title'), body: [list, card(t('desk:staff.addHeading'), adding)] };
  },
  forms: {
    async add({ call }, typed) {
      await call('POST /staff/members', { body: { ...readDetails(typed), email: typed.text('email') } });
      return { notice: 'desk:staff.added' };
    },
  },
};

export const memberPage: DeskPage = {
  path: `${STAFF_PATH}/:id`,
  needs: 'PATCH /staff/members/:id',
  async show(visit) {
    const { t } = visit;
    const { members, storeNames } = await readStaff(visit);
    const { id, email, name, role, storeIds } = found(
      members.find((member) => member.id === visit.param('id')),
      'member',
    );
    // Otherwise the last manager could lock everyone out of this page by a slip.
    if (id === visit.member.id) return { title: name, body: html`<p class="card">${t('desk:staff.yourself')}</p>` };
    const values = { name, role, storeIds, reach: storeIds ? 'some' : 'all' };
    const body = [
      emailLink(email),
      form(visit, { name: 'change', values, class: 'card' }, (fields) => [
        fields.input('name', t('desk:staff.name')),
        accessFields(visit, fields, storeNames),
        button(t('desk:frame.save')),
      ]),
      form(visit, { name: 'remove' }, () =>
        askFirst(
          t('desk:staff.remove'),
          t('desk:staff.removeQuestion', { name }),
          button(t('desk:staff.removeNow'), { look: 'danger' }),
        ),
      ),
    ];
    return { title: name, body };
  },
  forms: {
    async change({ call, param }, typed) {
      const { name, role, storeIds } = readDetails(typed);
      const body = {
        ...(typed.changed('name') && { name }),
        ...(typed.changed('role') && { role }),
        ...(['reach', 'storeIds'].some(typed.changed) && { storeIds }),
      };
      await call('PATCH /staff/members/:id', { params: { id: param('id') }, body });
      return { goTo: STAFF_PATH, notice: 'desk:frame.saved' };
    },
    async remove({ call, param }) {
      await call('DELETE /staff/members/:id', { params: { id: param('id') } });
      return { goTo: STAFF_PATH, notice: 'desk:staff.removed' };
    },
  },
};
