import { customType } from "drizzle-orm/pg-core";

/** A timestamptz that reads as an ISO 8601 string in UTC, as core expects. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const CASCADE = { onDelete: "cascade" } as const;
