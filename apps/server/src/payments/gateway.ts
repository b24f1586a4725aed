/** The gateway's last word on a charge. */
export type ChargeOutcome = {
  payment_id: string;
  status: "succeeded" | "failed";
  provider_ref?: string;
};

export type StartedCharge = {
  /** Leave out if a callback will tell. */
  status?: ChargeOutcome["status"];
  provider_ref?: string;
  /** A page for the app to open, where the player pays. */
  checkout_url?: string;
};

/** A request to `/api/v1/payments/callback`, with its body as sent, for checking signatures. */
export type CallbackRequest = {
  headers: Record<string, string | string[] | undefined>;
  query: Record<string, string | string[] | undefined>;
  body: string;
};

/**
 * The last argument of `start` and `refund` is an idempotency key. A call that throws or hangs is
 * made again with the same key, and must then report the same result and move no more money.
 */
export type PaymentGateway = {
  start(bookingId: string, amountNpr: number, paymentId: string): Promise<StartedCharge>;
  /** Resolves once the money is returned, and throws otherwise. */
  refund(
    paymentId: string,
    amountNpr: number,
    refundId: string,
  ): Promise<{ provider_ref?: string } | void>;
  /** Verifies a callback and says what it reports, or returns nothing if it is not genuine. */
  readCallback?(request: CallbackRequest): Promise<ChargeOutcome | undefined>;
};
