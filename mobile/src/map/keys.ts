export const placeKeys = {
  placeSearch: (words: string) => ['places', 'search', words],
  placesAround: (centre: object, radiusKm: number) => ['places', 'around', centre, radiusKm],
  timezones: ['timezones'],
} as const
