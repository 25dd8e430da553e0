import { getBenefits, type PlanState } from "@copaviva/core/accounts";
import { isDefined, sumBy } from "@copaviva/core/lib";
import type {
  Championship,
  ChampionshipState,
  CommandResult,
  OwnerBenefits,
} from "@copaviva/core/model";
import { createScopeError, type Scope } from "@copaviva/core/operations";
import { eq, sql, type SQL } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import {
  championships,
  createBatchLookup,
  runTransaction,
  users,
  type Database,
  type Transaction,
} from "../database";
import { COLLECTION_NAMES, COLLECTION_TABLES } from "./collectionTables";
import { loadStates, refreshState } from "./loadStates";
import { saveEffects } from "./saveEffects";
import { saveState } from "./saveState";

export type Snapshot = { state: ChampionshipState; benefits: OwnerBenefits };

/** What is read afresh for every request: the current version and the owner's plan. */
type Head = Pick<Championship, "id" | "version" | "createdAt"> & PlanState;

const HEAD_COLUMNS = {
  id: championships.id,
  version: championships.version,
  createdAt: championships.createdAt,
  plan: users.plan,
  planExpiresAt: users.planExpiresAt,
  verified: users.verified,
};

const MAX_CACHED_ROWS = 60_000;
const ROW_EQUIVALENT_OVERHEAD = 20;

function matchScope({ source, value }: Scope): SQL {
  if (source === "championship") return eq(championships.id, value);
  if (source === "inviteCode") return eq(championships.inviteCode, value);
  const table = COLLECTION_TABLES[source];
  return sql`${championships.id} = (select championship_id from ${table} where id = ${value})`;
}

/** Reads and writes whole championships. A cached state is used only after its version is checked. */
export class ChampionshipStore {
  private readonly cache = new LRUCache<string, ChampionshipState>({
    maxSize: MAX_CACHED_ROWS,
    sizeCalculation: (state) =>
      ROW_EQUIVALENT_OVERHEAD + sumBy(COLLECTION_NAMES, (name) => state[name].length),
  });
  private readonly pendingLoads = new Map<string, Promise<ChampionshipState | undefined>>();
  private readonly findHeadById: (id: string) => Promise<Head | undefined>;
  private readonly loadState: (id: string) => Promise<ChampionshipState | undefined>;

  constructor(private readonly database: Database) {
    const headQuery = database
      .select(HEAD_COLUMNS)
      .from(championships)
      .innerJoin(users, eq(users.id, championships.ownerId))
      .where(sql`${championships.id} = any(${sql.placeholder("ids")})`)
      .prepare("find_heads");
    this.findHeadById = createBatchLookup(
      (ids) => headQuery.execute({ ids }),
      (head) => head.id,
    );
    this.loadState = createBatchLookup(
      (ids) =>
        runTransaction(database, (transaction) => loadStates(transaction, ids), "repeatable read"),
      (state) => state.championship.id,
    );
  }

  async find(id: string): Promise<Snapshot | undefined> {
    const head = await this.findHeadById(id);
    const state = head && (this.getCachedState(head) ?? (await this.loadOnce(head)));
    return state && { state, benefits: getBenefits(head, new Date().toISOString()) };
  }

  async findMany(ids: string[]): Promise<Snapshot[]> {
    return (await Promise.all(ids.map((id) => this.find(id)))).filter(isDefined);
  }

  async read(scope: Scope): Promise<Snapshot> {
    const [row] =
      scope.source === "championship"
        ? [{ id: scope.value }]
        : await this.database
            .select({ id: championships.id })
            .from(championships)
            .where(matchScope(scope));
    const snapshot = row && (await this.find(row.id));
    if (!snapshot) throw createScopeError(scope);
    return snapshot;
  }

  /** Serializes writers of one championship until `transaction` ends. */
  async lock(transaction: Transaction, scope: Scope): Promise<Snapshot> {
    const [head] = await transaction
      .select(HEAD_COLUMNS)
      .from(championships)
      .innerJoin(users, eq(users.id, championships.ownerId))
      .where(matchScope(scope))
      .for("no key update", { of: championships })
      .prepare(`lock_by_${scope.source}`)
      .execute();
    const state =
      head &&
      (this.getCachedState(head) ??
        (await this.refreshCachedState(transaction, head.id)) ??
        (await loadStates(transaction, [head.id]))[0]);
    if (!state) throw createScopeError(scope);
    return { state, benefits: getBenefits(head, new Date().toISOString()) };
  }

  /** Locks, runs `change`, and saves its state, notifications and jobs in one transaction. */
  async write<Result extends CommandResult>(
    scope: Scope,
    actorId: string | null,
    change: (snapshot: Snapshot, transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    const committed = await runTransaction(this.database, async (transaction) => {
      const snapshot = await this.lock(transaction, scope);
      const result = await change(snapshot, transaction);
      if (result.state !== snapshot.state)
        await saveState(transaction, snapshot.state, result.state);
      await saveEffects(transaction, result, actorId);
      return result;
    });
    this.cacheState(committed.state);
    return committed;
  }

  private getCachedState({
    id,
    version,
    createdAt,
  }: Pick<Head, "id" | "version" | "createdAt">): ChampionshipState | undefined {
    const state = this.cache.get(id);
    // Callers choose ids, so a deleted championship's id can return with a new creation time.
    return state?.championship.createdAt === createdAt && state.championship.version >= version
      ? state
      : undefined;
  }

  private cacheState(state: ChampionshipState): void {
    if (!this.getCachedState(state.championship)) this.cache.set(state.championship.id, state);
  }

  private async refreshCachedState(
    transaction: Transaction,
    id: string,
  ): Promise<ChampionshipState | undefined> {
    const outdated = this.cache.get(id);
    return outdated && refreshState(transaction, outdated);
  }

  private async loadLatest(id: string): Promise<ChampionshipState | undefined> {
    const refreshed =
      this.cache.has(id) &&
      (await runTransaction(
        this.database,
        (transaction) => this.refreshCachedState(transaction, id),
        "repeatable read",
      ));
    return refreshed || this.loadState(id);
  }

  /** Readers that miss the cache for the same version share one load. */
  private async loadOnce({ id, version }: Head): Promise<ChampionshipState | undefined> {
    const key = `${id} ${version}`;
    const load =
      this.pendingLoads.get(key) ??
      this.loadLatest(id).finally(() => this.pendingLoads.delete(key));
    this.pendingLoads.set(key, load);
    const state = await load;
    if (state) this.cacheState(state);
    return state;
  }
}

export function toChampionshipScope(championshipId: string): Scope {
  return { source: "championship", value: championshipId };
}

/** Caches a derived value for as long as the store keeps the state that it came from. */
export function createStateCache<Value>(): (
  state: ChampionshipState,
  compute: () => Value,
) => Value {
  const values = new WeakMap<ChampionshipState, Value>();
  return (state, compute) => {
    const value = values.get(state) ?? compute();
    values.set(state, value);
    return value;
  };
}
