import { matchesApi } from "@futsal/core";
import { type Game, HOUR } from "./model";
import { accepted, type World } from "./world";

const isAhead = ({ model }: World, game: Game) =>
  game.status === "confirmed" && model.now < game.start;

const someMatch = (world: World) =>
  world.someGame(
    (game) => isAhead(world, game),
    world.model.games.filter((game) => game.match),
  );

export async function host(world: World) {
  const canHost = (game: Game) => game.player && isAhead(world, game) && !game.match;
  const game = world.someGame(canHost);
  if (!game?.player) return;
  const [slots_total, host_spots] = world.pick([
    [2, 1],
    [3, 1],
    [7, 4],
    [14, 12],
  ]);
  const match = await accepted(
    canHost(game),
    world.playerWith(game.player)!.attempt(matchesApi.create, {
      body: { booking_id: game.id, slots_total, host_spots, skill: "casual" },
    }),
  );
  if (!match) return;
  game.match = {
    id: match.id,
    offered: slots_total - host_spots,
    share: Math.ceil(game.price / slots_total),
    holds: new Map(),
    joined: new Set(),
  };
}

export async function join(world: World) {
  const { model } = world;
  const game = someMatch(world);
  if (!game?.match) return;
  const { id, offered, share, holds, joined } = game.match;
  const player = world.pick(world.players);
  const ownHolds = model.games.filter((each) => each.match?.holds.has(player.id));
  const mayPay = holds.has(player.id)
    ? !model.isAwaited(model.attemptsOf(game, player.id).at(-1)!)
    : holds.size + joined.size < offered && ownHolds.length < 3;

  const isIn = await accepted(
    isAhead(world, game) && player.id !== game.player && (joined.has(player.id) || mayPay),
    player.attempt(matchesApi.join, { params: { id } }),
  );
  if (!isIn || joined.has(player.id)) return;
  if (!holds.has(player.id)) holds.set(player.id, model.now + 15);
  world.expectCharge({ game, player: player.id, amount: share, isShare: true });
}

export async function leave(world: World) {
  const { model } = world;
  const game = someMatch(world);
  if (!game?.match) return;
  const { id, holds, joined } = game.match;
  const player = world.pick(
    world.players.filter((each) => joined.has(each.id) || holds.has(each.id)),
  );
  if (!player) return;

  const hasLeft = await accepted(
    holds.has(player.id) || (game.status === "confirmed" && model.now <= game.start - 2 * HOUR),
    player.attempt(matchesApi.leave, { params: { id } }),
  );
  if (!hasLeft) return model.note("too late to leave");
  if (joined.delete(player.id)) model.note("left with the share back");
  holds.delete(player.id);
}
