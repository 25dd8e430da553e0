import { getTableColumns, getTableName } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Transaction } from "./connection";

type BulkOperation<Item> = (transaction: Transaction, items: readonly Item[]) => Promise<void>;

export type BulkWriter = {
  insert: BulkOperation<object>;
  update: BulkOperation<object>;
  delete: BulkOperation<string>;
};

/**
 * Each operation is one prepared statement with the rows as a JSON parameter, whatever their number.
 * `table` must have an `id` column, and each row every column that is not generated.
 */
export function createBulkWriter(table: PgTable): BulkWriter {
  const tableName = getTableName(table);
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const targets = columns.map(([, column]) => `"${column.name}"`).join();
  const values = columns.map(([key]) => `input."${key}"`).join();
  const source = `json_to_recordset($1) as input(${columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join()})`;

  function prepareOperation(verb: string, text: string): BulkOperation<unknown> {
    return async (transaction, items) => {
      if (items.length > 0)
        await transaction.$client.query({
          name: `${verb}_${tableName}`,
          text,
          values: [JSON.stringify(items)],
        });
    };
  }
  // `= any(array(...))` keeps the planner on the primary key, although it cannot see how many rows there are.
  const updatedIds = "array(select id from json_to_recordset($1) as ids(id uuid))";
  return {
    insert: prepareOperation(
      "insert",
      `insert into ${tableName} (${targets}) select ${values} from ${source}`,
    ),
    update: prepareOperation(
      "update",
      `update ${tableName} target set (${targets}) = (${values}) from ${source} where target.id = input.id and target.id = any(${updatedIds})`,
    ),
    delete: prepareOperation(
      "delete",
      `delete from ${tableName} where id = any(array(select json_array_elements_text($1)::uuid))`,
    ),
  };
}
