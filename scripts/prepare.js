// npm runs `prepare` both when it installs this package from a git URL, which needs a build, and
// after every install in a checkout, which does not.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";

const project = realpathSync(process.env.npm_config_local_prefix ?? ".");
if (project !== realpathSync(".")) execSync("npm run build", { stdio: "inherit" });
