// Both hold only what still waits for an owner, so a venue's past adds nothing to its dashboard.
export const owner = `
create index bookings_to_confirm_idx on bookings (venue_id, starts_at, id)
  where status = 'pending' and expires_at is null;

create index payments_cash_owed_idx on payments (venue_id)
  where method = 'cash' and status = 'initiated';
`;
