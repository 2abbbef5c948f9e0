// What a page of the desk declares, and what it is given.
import type { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import type { Reply, RequestOf } from '../../../core/contract';
import type { Store } from '../../../core/contract/catalogue';
import type { Member } from '../../../core/contract/staff';
import type { Money } from '../../../core/rules/money';
import type { Context } from '../../context';
import type { StaffRoute } from '../../flows/staff/action';
import type { Refusal } from '../../refusal';
import type { HtmlPart } from '../../text/html';
import type { Reader } from '../pages/public-page';
import type { Typed } from './typed';

export const DESK_PATH = '/desk';
export const SIGN_IN_PATH = '/desk/sign-in';

/** Anyone who opens the desk, signed in or not. */
export interface Guest extends Reader {
  ctx: Context;
  request: FastifyRequest;
  query: Record<string, string | undefined>;
  /** A part of the page's path, such as "id" for ":id". */
  param(name: string): string;
  formToken: string;
  /** Set when the page is shown again because one of its forms was refused. */
  refused?: { refusal: Refusal; typed?: Typed };
}

export interface Visit extends Guest {
  member: Member;
  /** The store in the path, else the one last opened, else the member's first. Undefined while there is none. */
  store: Store | undefined;
  /** Does a staff action as the API would: the same validation, role, store and log. The form supplies the key. */
  call<R extends StaffRoute>(route: R, request?: Omit<RequestOf<R>, 'idempotencyKey'>): Promise<Reply<R>>;
  /** For hiding what the member cannot use. */
  may(route: StaffRoute): boolean;
  money(amount: Money): string;
  /** In the zone of `store`, unless another is given. */
  time(instant: string, style?: 'dateAndTime' | 'date' | 'time', timeZone?: string): string;
}

export interface View {
  title: string;
  body: HtmlPart;
  /** Further files in assets/desk: scripts and style sheets. */
  assets?: string[];
}

/** A file for the browser to save. */
export interface Download {
  fileName: string;
  type: string;
  content: string | Buffer | Readable;
}

export interface Outcome {
  /** The page to show next. Without it, the form's own. */
  goTo?: string;
  /** Shown at once, in place of a redirect. It is for a form that changes nothing, such as the preview of an upload. */
  view?: View;
  /** The key of a sentence to show there, once. */
  notice?: string;
  /** A member's token to keep in the browser, or null to forget it. */
  token?: string | null;
}

export interface Page<Visitor extends Guest> {
  /** A part named ":storeId" or ":orderId" chooses the visit's store, and is "not found" unless the member works there. */
  path: string;
  /** The largest file that a form of this page may send. Without it, the page takes none. */
  uploadMegabytes?: number;
  show(visitor: Visitor): View | Promise<View | Download>;
  /** For a live page: a short text that changes whenever what it shows does. See live.ts. */
  stamp?(visitor: Visitor): Promise<string>;
  /** By the name given to `form`. When one throws, the page is shown again with the problem and all that was typed. */
  forms?: Record<string, (visitor: Visitor, typed: Typed) => Promise<Outcome>>;
}

export interface DeskPage extends Page<Visit> {
  /** The page is for those who may do this action. */
  needs: StaffRoute;
  /** The key of its name in the navigation, if it is listed there. */
  tab?: string;
}
