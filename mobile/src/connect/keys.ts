export const connectKeys = {
  address: ['address'],
  poster: (venueId: string) => ['poster', venueId],
  shortCode: (venueId: string) => ['short-code', venueId],
  phoneCheck: (checkId: string) => ['phone-check', checkId],
} as const
