// Runs a package's command with TEST_DATABASE_URL set to a throw-away PostgreSQL.
import { exitCodeOf, startTool } from "./commands";
import { startPostgres } from "./postgres";

const [tool = "", ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: "off", max_connections: 300 });
try {
  const env = { TEST_DATABASE_URL: postgres.url };
  process.exitCode = await exitCodeOf(startTool(tool, args, { env }));
} finally {
  await postgres.stop();
}
