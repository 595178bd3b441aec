import type { Stage, StageLink } from '@domain/stage'
import { pathTo, type Http } from '@app/api/http'

export const fetchStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.get(pathTo('/venues/:id/stage-link', venueId))

/** A venue that has a link keeps it. */
export const createStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.post(pathTo('/venues/:id/stage-link', venueId))

export const revokeStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.delete(pathTo('/venues/:id/stage-link', venueId))

export const fetchStage = (http: Http, stageKey: string): Promise<Stage> =>
  http.get(pathTo('/stage/:id', stageKey))
