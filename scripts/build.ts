// Builds dist/. `build.ts web` or `build.ts server` builds one part.
import { buildServer } from "./build-server";
import { buildWeb } from "./build-web";

const only = process.argv[2];
if (only !== "web") await buildServer();
if (only !== "server") await buildWeb();
