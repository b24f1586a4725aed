export const managePaths = {
  newVenue: "/manage/new" as const,
  venue: (venueId: string) => `/manage/${venueId}` as const,
  editVenue: (venueId: string) => `/manage/${venueId}/edit` as const,
  newCourt: (venueId: string) => `/manage/${venueId}/court` as const,
  court: (venueId: string, courtId: string) => `/manage/${venueId}/court?id=${courtId}` as const,
};
