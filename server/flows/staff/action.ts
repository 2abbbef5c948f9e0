// How a staff action is declared. `perform` applies the declaration for the API and the desk alike.
import type { Contract, Received, Reply, Route } from '../../../core/contract';
import type { StaffRole } from '../../../core/contract/staff';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findStore } from '../../modules/catalogue/stores';
import { findOrderHeader } from '../../modules/orders/read-orders';
import { found } from '../../refusal';

export type StaffRoute = { [R in Route]: Contract[R]['access'] extends 'staff' ? R : never }[Route];

/** A member or, with no id and name, the holder of STAFF_KEY. */
export interface Actor {
  id: string | null;
  name: string | null;
  role: StaffRole;
  /** Null for every store. */
  storeIds: string[] | null;
}

export interface StaffRequest<R extends StaffRoute> {
  params: Received<R, 'params'>;
  query: Received<R, 'query'>;
  body: Received<R, 'body'>;
  idempotencyKey: Contract[R] extends { keyed: true } ? string : undefined;
}

/** The record that an action works on. */
export interface Target {
  /** For the refusal "No such order". */
  kind: string;
  /** With null, only staff of every store can reach the record. */
  storeId: string | null;
  /** How the log names it. */
  label?: string;
  /** The shopper whose record it is. Their export lists the log's entry. */
  userId?: string;
}

interface Rules<R extends StaffRoute> {
  /** The least role that may act. */
  role: StaffRole;
  /** For a picker's action of which some uses are a manager's. */
  needsManager?(request: StaffRequest<R>): boolean;
  /**
   * - A function finds the record. One that is not in the actor's stores is "not found".
   * - `allStores` forbids the action to staff who are limited to some stores.
   * - `ownStores` is for an action with no one record, such as a list. `run` must keep to `storeIds`.
   */
  scope: ((db: Db, request: StaffRequest<R>) => Promise<Target>) | 'allStores' | 'ownStores';
  /** Names the action in the log, and its words in desk/log.json. Every change has one, and a read may. */
  logAs?: string;
  /** Values for the log. It outlasts a deletion, so give no personal detail of a shopper and no free text. */
  logDetail?(request: StaffRequest<R>, db: Db): string | undefined | Promise<string>;
  /** The shopper whom the action concerns, where `scope` finds no record of theirs. */
  logShopper?(request: StaffRequest<R>, db: Db): string | Promise<string | undefined>;
  /** The store whose managers read the entry, where `scope` finds no record of a store. */
  logStore?(request: StaffRequest<R>, db: Db, actor: Actor): Promise<string | undefined>;
  /** `storeIds` is undefined for staff of every store. */
  run(ctx: Context, call: StaffRequest<R> & { actor: Actor; storeIds?: string[] }): Promise<Reply<R>>;
}

export type StaffAction<R extends StaffRoute> = Rules<R> & (R extends `GET ${string}` ? unknown : { logAs: string });
export type StaffActions = { [R in StaffRoute]?: StaffAction<R> };

export async function storeTarget(db: Db, id: string): Promise<Target> {
  return { kind: 'store', storeId: found(await findStore(db, id), 'store').id };
}

export async function orderTarget(db: Db, id: string): Promise<Target> {
  const { storeId, userId, number } = await findOrderHeader(db, id);
  return { kind: 'order', storeId, userId, label: `#${number}` };
}

type WithId = { params: { id: string } };
export const storeInPath = (db: Db, { params }: WithId): Promise<Target> => storeTarget(db, params.id);
export const orderInPath = (db: Db, { params }: WithId): Promise<Target> => orderTarget(db, params.id);
