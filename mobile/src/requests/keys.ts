export const requestKeys = {
  myRequests: ['requests', 'mine'],
  pastSongs: ['requests', 'history'],
  newSongWait: (sessionId: string) => ['new-song-wait', sessionId],
  repeats: (sessionId: string | undefined) => ['repeats', sessionId],
  partnerInvitation: (secret: string) => ['partner-invitation', secret],
} as const
