import { bookingsApi, sumOf } from "@futsal/core";
import { DAY, depositOf, dueOf, type Game, HOUR, netOf, sharesOf, stands } from "./model";
import { accepted, type World } from "./world";

export async function book({ model, players, pick, someHours, expectCharge }: World) {
  const player = pick(players);
  const pay = pick(["deposit", "deposit", "full", "counter"]);
  const hours = pick([1, 1, 2]);
  const { slot, address } = someHours(hours);
  const pending = model.games.filter(
    (game) => game.player === player.id && game.status === "pending",
  );
  const atCounter = pending.filter((game) => !game.heldUntil);
  const isUnderCap =
    pay === "counter"
      ? sumOf([...atCounter, slot].map(({ start, end }) => end - start)) <= 5 * HOUR
      : pending.length - atCounter.length < 3;

  const booking = await accepted(
    isUnderCap && slot.start > model.now && model.isFree(slot),
    player.attempt(bookingsApi.create, { body: { ...address, hours, pay } }),
  );
  if (!model.isFree(slot)) model.note("slot taken");
  if (!booking) return;

  const game: Game = {
    ...slot,
    id: booking.id,
    player: player.id,
    status: "pending",
    paid: 0,
    refunded: 0,
  };
  model.games.push(game);
  if (pay === "counter") return;
  game.heldUntil = model.now + 15;
  const amount = pay === "full" ? game.price : depositOf(game);
  expectCharge({ game, player: player.id, amount, isShare: false });
}

export async function enterWalkIn({ model, owner, pick, someHours }: World) {
  const { slot, address } = someHours(1);
  const paid = pick([0, 400, slot.price]);
  const booking = await accepted(
    slot.end > model.now && model.isFree(slot),
    owner.attempt(bookingsApi.enterWalkIn, {
      body: { ...address, walk_in_name: "Tole Boys", paid_npr: paid },
    }),
  );
  if (booking)
    model.games.push({
      ...slot,
      id: booking.id,
      player: null,
      status: "confirmed",
      paid,
      refunded: 0,
    });
}

export async function payOnline({ model, pick, someGame, playerWith, expectCharge }: World) {
  const game = someGame((each) => each.player && stands(each) && dueOf(each) > 0);
  if (!game?.player) return;
  const kind = game.status === "pending" ? pick(["deposit", "full"]) : "balance";
  const amount = Math.min(
    dueOf(game),
    kind === "deposit" ? depositOf(game) - netOf(game) : Infinity,
  );
  const isPaid = await accepted(
    amount > 0 && !model.attemptsOf(game, game.player).some(model.isAwaited),
    playerWith(game.player)!.attempt(bookingsApi.pay, { params: { id: game.id }, body: { kind } }),
  );
  if (isPaid) expectCharge({ game, player: game.player, amount, isShare: false });
}

export async function takeCash({ model, owner, pick, someGame }: World) {
  const game = someGame((each) => stands(each) && dueOf(each) > 0);
  if (!game) return;
  const amount_npr = pick([400, dueOf(game) || 1, dueOf(game) + 1]);
  const request = { params: { id: game.id }, body: { method: "cash" as const, amount_npr } };
  if (await accepted(amount_npr <= dueOf(game), owner.attempt(bookingsApi.pay, request))) {
    model.credit(game, amount_npr);
  }
}

export async function returnCash({ owner, someGame }: World) {
  const game = someGame((each) => each.refunded > 0);
  if (game) await owner.call(bookingsApi.markCashReturned, { params: { id: game.id } });
}

export async function confirm({ owner, someGame }: World) {
  const awaitsOwner = (game: Game) => game.status === "pending" && !game.heldUntil;
  const game = someGame(awaitsOwner);
  if (!game) return;
  const request = owner.attempt(bookingsApi.confirm, { params: { id: game.id } });
  if (await accepted(awaitsOwner(game) || game.status === "confirmed", request))
    game.status = "confirmed";
}

export async function move({ model, someGame, someHours, playerWith }: World) {
  const isMovable = (game: Game) =>
    game.status === "confirmed" && !game.match && model.now < game.start - DAY;
  const game = someGame((each) => each.player && isMovable(each));
  if (!game?.player) return;
  const { slot, address } = someHours((game.end - game.start) / HOUR);
  const isMoved = await accepted(
    isMovable(game) && slot.start > model.now && model.isFree(slot, game),
    playerWith(game.player)!.attempt(bookingsApi.move, { params: { id: game.id }, body: address }),
  );
  if (!isMoved) return;
  if (netOf(game) > slot.price) model.note("move refunded the difference");
  Object.assign(game, slot, { refunded: Math.max(game.refunded, game.paid - slot.price) });
}

export async function cancel({ model, owner, roll, someGame, playerWith }: World) {
  const game = someGame(stands);
  if (!game) return;
  const player = roll(4) > 0 ? playerWith(game.player) : undefined;
  const ahead = game.start - model.now;
  const isCancelled = await accepted(
    game.status === "cancelled" || (stands(game) && (!player || ahead > 0)),
    (player ?? owner).attempt(bookingsApi.cancel, { params: { id: game.id }, body: {} }),
  );
  if (!isCancelled || game.status === "cancelled") return;

  const keptPart = !player || ahead > DAY ? 0 : ahead > 6 * HOUR ? 0.5 : 1;
  if (netOf(game) > 0) model.note(`cancelled, keeping ${keptPart} of the deposit`);
  model.callOff(game, "cancelled", Math.floor(depositOf(game) * keptPart));
}

export async function markNoShow({ model, owner, someGame }: World) {
  const isInWindow = (game: Game) => game.status === "completed" && model.now <= game.end + DAY;
  const game = someGame((each) => isInWindow(each) && sharesOf(each)) ?? someGame(isInWindow);
  if (!game) return;
  const request = owner.attempt(bookingsApi.markNoShow, { params: { id: game.id } });
  await accepted(isInWindow(game) || game.status === "no_show", request);
  if (isInWindow(game)) model.callOff(game, "no_show", depositOf(game));
}
