type SlotAddress = { venue_id: string; court_id: string; starts_at: string; hours?: number };

/** Paths in the app, for notifications, tickets and anything shared. */
export const links = {
  venue: (id: string) => `/venues/${id}` as const,
  booking: (id: string) => `/bookings/${id}` as const,
  match: (id: string) => `/matches/${id}` as const,
  post: (id: string) => `/posts/${id}` as const,
  person: (id: string) => `/people/${id}` as const,
  chatWithOwner: (venueId: string) => `/chat/new?venue_id=${venueId}` as const,
  chatWithUser: (userId: string) => `/chat/new?user_id=${userId}` as const,
  conversation: (id: string) => `/chat/${id}` as const,
  checkout: ({ venue_id, court_id, starts_at, hours = 1 }: SlotAddress) =>
    `/checkout?venue_id=${venue_id}&court_id=${court_id}&starts_at=${starts_at}&hours=${hours}` as const,
};
