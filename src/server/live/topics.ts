/** Every connection of one account. */
export const userTopic = (userId: string): string => `user:${userId}`

/** Everyone who has this venue on screen. */
export const venueTopic = (venueId: string): string => `venue:${venueId}`

/** The venue's stage screens. */
export const stageTopic = (venueId: string): string => `stage:${venueId}`
