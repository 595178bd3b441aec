export const openkjKeys = {
  status: ['openkj'],
  taken: (sessionId: string) => ['in-openkj', sessionId],
} as const
