import type { Credential } from '@domain/events'
import { findCaller } from '../accounts/tokens'
import type { Context } from '../context'
import { findStageVenueId } from '../stage/links'
import { stageTopic, userTopic } from './topics'

export interface Identity {
  credential: Credential
  topic: string
  /** Null for a stage screen. */
  accountId: string | null
}

export async function identify(
  context: Context,
  credential: Credential,
): Promise<Identity | undefined> {
  if ('token' in credential) {
    const caller = await findCaller(context, credential.token)
    return caller && { credential, topic: userTopic(caller.id), accountId: caller.id }
  }
  const venueId = await findStageVenueId(context.db, credential.stageKey)
  return venueId ? { credential, topic: stageTopic(venueId), accountId: null } : undefined
}
