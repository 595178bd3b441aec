export const requestKeys = {
  myRequests: ['requests', 'mine'],
  pastSongs: ['requests', 'history'],
  repeats: (sessionId: string | undefined) => ['repeats', sessionId],
  partnerInvitation: (secret: string) => ['partner-invitation', secret],
} as const
