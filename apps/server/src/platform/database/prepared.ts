import type { CompiledQuery } from "kysely";
import type { Db } from "./database";

/** A query builder, or raw `sql`. */
type Compilable<Row> = { compile(db: Db): CompiledQuery<Row> };

/**
 * For hot queries, which take longer to build than to send. `build` runs once for each set of
 * arguments that are not undefined. It gets stand-ins, so it can pass them on but not read them.
 */
export function prepared<Args extends object, Row>(build: (db: Db, args: Args) => Compilable<Row>) {
  const statements = new Map<string, CompiledQuery<Row>>();

  function statementFor(db: Db, names: string[]) {
    const shape = names.join();
    const known = statements.get(shape);
    if (known) return known;
    const standIns = Object.fromEntries(names.map((name) => [name, Symbol(name)]));
    const statement = build(db, standIns as Args).compile(db);
    statements.set(shape, statement);
    return statement;
  }

  return async (db: Db, args: Args) => {
    const given = Object.keys(args).filter((name) => args[name as keyof Args] !== undefined);
    const statement = statementFor(db, given);
    const parameters = statement.parameters.map((value) =>
      typeof value === "symbol" ? args[value.description as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}
