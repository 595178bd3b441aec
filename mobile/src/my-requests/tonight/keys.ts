export const tonightKeys = {
  shownQueue: (sessionId: string) => ['shown-queue', sessionId],
} as const
