export const tonightKeys = {
  shownQueue: (sessionId: string) => ['shown-queue', sessionId],
  currentTurns: (sessionId: string) => ['current-turns', sessionId],
} as const
