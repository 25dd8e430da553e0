import { inArray } from "drizzle-orm";
import { Client } from "pg";
import { VERSION_CHANNEL } from "../championships";
import { championships, type Database } from "../database";
import type { Logger } from "../logger";

type Subscriber = { sendVersion: (version: number) => void; close: () => void };

const RECONNECT_DELAY_MS = 500;

/** Relays PostgreSQL's version notifications to this process's open event streams. */
export class LiveUpdates {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  private client: Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly connectionString: string,
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  async connect(): Promise<void> {
    const client = new Client({
      connectionString: this.connectionString,
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
    });
    this.client = client;
    client.on("notification", ({ payload = "" }) => {
      const [id = "", version] = payload.split(" ");
      this.publish(id, Number(version));
    });
    client.on("error", (error) => this.reconnect(client, error));
    try {
      await client.connect();
      await client.query(`listen ${VERSION_CHANNEL}`);
      await this.publishCurrentVersions();
    } catch (error) {
      this.reconnect(client, error);
    }
  }

  /** Returns the function that unsubscribes. */
  subscribe(championshipId: string, subscriber: Subscriber): () => void {
    const group = this.subscribers.get(championshipId) ?? new Set();
    this.subscribers.set(championshipId, group.add(subscriber));
    if (this.isClosed) subscriber.close();
    return () => {
      group.delete(subscriber);
      if (group.size === 0) this.subscribers.delete(championshipId);
    };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    for (const group of this.subscribers.values())
      group.forEach((subscriber) => subscriber.close());
    await this.client?.end();
  }

  private publish(championshipId: string, version: number): void {
    this.subscribers.get(championshipId)?.forEach((subscriber) => subscriber.sendVersion(version));
  }

  /** Notifications sent while the listener was disconnected are lost, so subscribers catch up here. */
  private async publishCurrentVersions(): Promise<void> {
    const rows = await this.database
      .select({ id: championships.id, version: championships.version })
      .from(championships)
      .where(inArray(championships.id, [...this.subscribers.keys()]));
    for (const { id, version } of rows) this.publish(id, version);
  }

  private reconnect(failedClient: Client, error: unknown): void {
    if (this.isClosed || this.client !== failedClient) return;
    this.logger.warn({ error }, "Live update listener disconnected");
    this.client = undefined;
    void failedClient.end();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
