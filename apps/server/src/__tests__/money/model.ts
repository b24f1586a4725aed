// What should happen to hours and money, written apart from the server and from core's rules.
// Times are in minutes. The venue takes 30%, and refunds it at over 24 hours, or half at over 6.

export const HOUR = 60;
export const DAY = 24 * HOUR;

export type Game = {
  id: string;
  player: string | null;
  court: string;
  start: number;
  end: number;
  price: number;
  status: "pending" | "confirmed" | "cancelled" | "completed" | "no_show";
  heldUntil?: number;
  paid: number;
  refunded: number;
  match?: {
    id: string;
    offered: number;
    share: number;
    /** Until when each player's spot is held. */
    holds: Map<string, number>;
    joined: Set<string>;
    settled?: boolean;
  };
};

export type Attempt = {
  game: Game;
  player: string;
  amount: number;
  isShare: boolean;
  at: number;
  heard?: "succeeded" | "failed";
};

export const depositOf = ({ price }: Pick<Game, "price">) => Math.ceil((price * 3) / 10);
export const netOf = (game: Game) => game.paid - game.refunded;
export const isOff = ({ status }: Game) => status === "cancelled" || status === "no_show";
export const stands = ({ status }: Game) => status === "pending" || status === "confirmed";
export const sharesOf = (game: Game) =>
  game.match && !isOff(game) ? game.match.share * game.match.joined.size : 0;
export const dueOf = (game: Game) =>
  isOff(game) ? 0 : Math.max(0, game.price - netOf(game) - sharesOf(game));

export class Model {
  games: Game[] = [];
  /** By the id of the payment. */
  attempts = new Map<string, Attempt>();

  constructor(
    public now: number,
    /** Records that the run reached a state worth reaching. */
    readonly note: (state: string) => void,
  ) {}

  isFree(wanted: Pick<Game, "court" | "start" | "end">, except?: Game) {
    return this.games
      .filter(
        (game) => game !== except && game.court === wanted.court && game.status !== "cancelled",
      )
      .every((game) => game.end <= wanted.start || game.start >= wanted.end);
  }

  isAwaited = ({ heard, at }: Attempt) => !heard && this.now < at + 3;

  attemptsOf = (game: Game, player: string) =>
    [...this.attempts.values()].filter((each) => each.game === game && each.player === player);

  credit(game: Game, amount: number) {
    game.paid += amount;
    if (game.status === "pending") game.status = "confirmed";
  }

  /** Ends a game, and returns all that was paid but `kept`. */
  callOff(game: Game, status: "cancelled" | "no_show", kept = 0) {
    if (sharesOf(game) > 0) this.note(`shares returned: ${status}`);
    game.refunded += Math.max(0, netOf(game) - kept);
    game.status = status;
    game.match?.holds.clear();
  }

  /** The gateway has told the server how a charge went. */
  hear(paymentId: string, status: "succeeded" | "failed") {
    const attempt = this.attempts.get(paymentId)!;
    if (attempt.heard) this.note(`callback: ${status} after ${attempt.heard}`);
    if (attempt.heard === "succeeded") return;
    attempt.heard = status;
    if (status === "failed") return;

    const { game, player, amount } = attempt;
    if (attempt.isShare) {
      if (game.match!.holds.delete(player)) game.match!.joined.add(player);
      else this.note("share came with no spot held");
      if (game.match!.joined.size === game.match!.offered) this.note("match filled");
      return;
    }
    const excess = Math.max(0, amount - dueOf(game));
    if (excess > 0)
      this.note(isOff(game) ? "money came too late" : "money came above what was due");
    game.refunded += excess;
    this.credit(game, amount);
  }

  moveClockTo(now: number) {
    this.now = now;
    for (const game of this.games) {
      if (game.status === "confirmed" && now >= game.end) game.status = "completed";
      if (game.status === "pending" && now >= (game.heldUntil ?? game.end)) {
        this.note(game.heldUntil ? "hold expired" : "never confirmed");
        this.callOff(game, "cancelled");
      }
      if (game.match) this.age(game, game.match);
    }
  }

  private age(game: Game, match: NonNullable<Game["match"]>) {
    for (const [player, until] of match.holds) {
      if (this.now >= until && match.holds.delete(player)) this.note("held spot expired");
    }
    if (game.status !== "completed" || this.now <= game.end + DAY || match.settled) return;
    const surplus = Math.max(0, netOf(game) + sharesOf(game) - game.price);
    if (surplus > 0) this.note("surplus returned to the host");
    game.refunded += surplus;
    match.settled = true;
  }

  /** All that a player is out of pocket. */
  spentBy(player: string) {
    let spent = 0;
    for (const game of this.games) {
      if (game.player === player) spent += netOf(game);
      if (game.match?.joined.has(player) && !isOff(game)) spent += game.match.share;
    }
    return spent;
  }
}
