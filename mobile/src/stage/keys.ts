export const stageKeys = {
  stageLink: (venueId: string) => ['stage-link', venueId],
  stage: (stageKey: string) => ['stage', stageKey],
} as const
