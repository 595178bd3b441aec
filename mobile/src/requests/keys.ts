export const requestKeys = {
  myRequests: ['requests', 'mine'],
  pastSongs: ['requests', 'history'],
  repeats: (sessionId: string | undefined) => ['repeats', sessionId],
} as const
