import type { Listening } from '@domain/events'

/** Every connection of one account. */
export const userTopic = (userId: string): string => `user:${userId}`

/** Everyone who has this venue on screen. */
export const venueTopic = (venueId: string): string => `venue:${venueId}`

/** Everyone whose map is searching from this area. */
export const mapTopic = (area: string): string => `map:${area}`

/** The venue's stage screens. */
export const stageTopic = (venueId: string): string => `stage:${venueId}`

export const watchedTopics = (listening: Listening | null): string[] => [
  ...(listening?.venueIds.map(venueTopic) ?? []),
  ...(listening?.mapArea ? [mapTopic(listening.mapArea)] : []),
]

/** Whether any number of people may be listening to it. */
export const isCrowd = (topic: string): boolean => /^(venue|map):/.test(topic)
