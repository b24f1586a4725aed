import { DAY, HOUR } from "./model";
import { instantOf, type World } from "./world";

/** Mostly for a charge that is still open, and otherwise a repeat or a contradiction. */
export async function callBack({ server, model, told, roll, pick }: World) {
  const ids = [...model.attempts.keys()];
  const open = ids.filter((id) => model.attempts.get(id)?.heard !== "succeeded");
  const id = pick(roll(4) === 0 ? ids : open.slice(-6));
  const status = pick(["succeeded", "succeeded", "failed"]);
  if (!id) return;
  const reply = await server.gateway.callBack(id, status);
  if (!reply.ok) throw new Error(`A callback got ${reply.status}`);
  told.push([id, status]);
}

/** A little while, or up to a deadline or a minute either side of it. The sweep does not run. */
export function passTime({ server, model, roll, pick }: World) {
  const deadlines = model.games
    .filter((game) => game.status !== "cancelled")
    .flatMap(({ start, end }) => [
      start - DAY,
      start - 6 * HOUR,
      start - 2 * HOUR,
      start,
      end,
      end + DAY,
    ])
    .filter((time) => time > model.now && time < model.now + DAY);
  const time =
    roll(2) === 0 && deadlines.length > 0
      ? pick(deadlines) + pick([-1, 0, 0, 1])
      : model.now + pick([1, 3, 14, 15, 3 * HOUR]);
  model.moveClockTo(time);
  return server.moveClockTo(instantOf(time), { sweep: false });
}
