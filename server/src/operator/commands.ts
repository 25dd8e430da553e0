import { dateField, emailField, idField } from "@copaviva/core/contract";
import { deleteRows, incrementVersion, type User } from "@copaviva/core/model";
import { and, eq, isNotNull } from "drizzle-orm";
import type { z } from "zod";
import { ChampionshipStore, deleteState, toChampionshipScope } from "../championships";
import {
  abuseReports,
  championships,
  photos,
  runTransaction,
  users,
  type Database,
} from "../database";

type OperatorCommand = {
  usage: string;
  summary: string;
  run: (database: Database, operands: string[]) => Promise<string>;
};

function parseOperand(schema: z.ZodType<string>, name: string, value: string | undefined): string {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`Invalid ${name}: ${value ?? "(missing)"}`);
  return result.data;
}

async function updateUser(
  database: Database,
  emailOperand: string | undefined,
  getPatch: (user: User) => Partial<User>,
): Promise<string> {
  const email = parseOperand(emailField, "EMAIL", emailOperand);
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (!user) throw new Error(`No account has the email ${email}`);
  await database.update(users).set(getPatch(user)).where(eq(users.id, user.id));
  return `Updated ${email}`;
}

/** One JSON object per line, which also escapes control characters in users' text. */
function formatRows(rows: object[]): string {
  return rows.map((row) => JSON.stringify(row)).join("\n") || "None";
}

export const OPERATOR_COMMANDS: OperatorCommand[] = [
  {
    usage: "grant-plan EMAIL [YYYY-MM-DD]",
    summary: "Grant Pro, through the given day (UTC) or without an end",
    run: (database, [email, date]) =>
      updateUser(database, email, () => ({
        plan: "pro",
        planExpiresAt: date ? `${parseOperand(dateField, "date", date)}T23:59:59.999Z` : null,
      })),
  },
  {
    usage: "end-plan EMAIL",
    summary: "End Pro now",
    run: (database, [email]) =>
      updateUser(database, email, () => ({ plan: "free", planExpiresAt: null })),
  },
  {
    usage: "list-badge-requests",
    summary: "List organizers who await the verified badge",
    run: async (database) =>
      formatRows(
        await database
          .select({
            email: users.email,
            name: users.displayName,
            requestedAt: users.verificationRequestedAt,
          })
          .from(users)
          .where(and(isNotNull(users.verificationRequestedAt), eq(users.verified, false)))
          .orderBy(users.verificationRequestedAt),
      ),
  },
  {
    usage: "grant-badge EMAIL",
    summary: "Grant a requested badge",
    run: (database, [email]) =>
      updateUser(database, email, (user) => {
        if (user.verificationRequestedAt === null)
          throw new Error(`${user.email} has not requested the badge`);
        return { verified: true };
      }),
  },
  {
    usage: "remove-badge EMAIL",
    summary: "Remove the badge or decline the request",
    run: (database, [email]) =>
      updateUser(database, email, () => ({ verified: false, verificationRequestedAt: null })),
  },
  {
    usage: "list-reports",
    summary: "List reported championships and photos",
    run: async (database) => {
      const { id, createdAt, reason, championshipId, photoId } = abuseReports;
      const rows = await database
        .select({
          id,
          createdAt,
          reason,
          championshipId,
          championship: championships.name,
          photoId,
          image: photos.image,
        })
        .from(abuseReports)
        .innerJoin(championships, eq(championships.id, championshipId))
        .leftJoin(photos, eq(photos.id, photoId))
        .orderBy(createdAt);
      return formatRows(
        rows.map(({ image, ...row }) => ({ ...row, photoPath: image && `/media/${image.path}` })),
      );
    },
  },
  {
    usage: "dismiss-report ID",
    summary: "Close a report and keep the content",
    run: async (database, [id]) => {
      const { rowCount } = await database
        .delete(abuseReports)
        .where(eq(abuseReports.id, parseOperand(idField, "ID", id)));
      if (!rowCount) throw new Error(`No report has the id ${id}`);
      return `Dismissed report ${id}`;
    },
  },
  {
    usage: "remove-photo ID",
    summary: "Delete a photo and its files",
    run: async (database, [operand]) => {
      const id = parseOperand(idField, "ID", operand);
      await new ChampionshipStore(database).write(
        { source: "photos", value: id },
        null,
        ({ state }) => ({
          state: incrementVersion(deleteRows(state, "photos", (photo) => photo.id === id)),
        }),
      );
      return `Removed photo ${id}`;
    },
  },
  {
    usage: "remove-championship ID",
    summary: "Delete a championship and its files",
    run: (database, [id]) =>
      runTransaction(database, async (transaction) => {
        const { state } = await new ChampionshipStore(database).lock(
          transaction,
          toChampionshipScope(parseOperand(idField, "ID", id)),
        );
        await deleteState(transaction, state.championship);
        return `Removed championship ${id}`;
      }),
  },
];
