// Runs the demo server and the app, each reloading on a change. `--phone` opens both to the network.
import { networkInterfaces } from "node:os";
import { announce, exitCodeOf, startExpo, startTool } from "./commands";

function addressOnNetwork() {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === "IPv4" && !each.internal);
  if (network) return network.address;
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}

const forPhone = process.argv.includes("--phone");
const expoOptions = process.argv.slice(2).filter((option) => option !== "--phone");
const host = process.env.HOST ?? (forPhone ? addressOnNetwork() : "127.0.0.1");
const serverUrl = `http://${host}:${process.env.PORT ?? 3333}`;

if (forPhone) announce(`Anyone on this network can use the demo at ${serverUrl}`);

const server = startTool(
  "tsx",
  ["watch", "--clear-screen=false", "apps/server/src/cli/main.ts", "demo"],
  { env: { HOST: host }, stdio: ["ignore", "inherit", "inherit"] },
);
const app = startExpo(
  ["start", ...(forPhone ? ["--lan"] : ["--localhost", "--web"]), ...expoOptions],
  { env: { EXPO_PUBLIC_API_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host } },
);

const stopBoth = () => [server, app].forEach((child) => child.kill());
process.on("SIGTERM", stopBoth);
process.exitCode = await Promise.race([server, app].map(exitCodeOf));
stopBoth();
