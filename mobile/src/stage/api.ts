import type { Stage, StageLink } from '@domain/stage'
import type { Http } from '@app/api/http'

export const fetchStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.get(`/venues/${venueId}/stage-link`)

/** A venue that has a link keeps it. */
export const createStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.post(`/venues/${venueId}/stage-link`)

export const revokeStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.delete(`/venues/${venueId}/stage-link`)

export const fetchStage = (http: Http, stageKey: string): Promise<Stage> =>
  http.get(`/stage/${encodeURIComponent(stageKey)}`)
