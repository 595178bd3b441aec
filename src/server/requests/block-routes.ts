import { idParams } from '@domain/schemas/common'
import type { Context } from '../context'
import { DONE, doneReply, HOSTS, listOf, type Api } from '../http/api'
import { block, readBlocked, unblock } from './blocks'
import { newcomerRoutes } from './newcomer-routes'
import { blockedReply } from './replies'

const ACTIONS = [
  ['PUT', "Block a patron at all of the host's venues", block],
  ['DELETE', 'Unblock a patron', unblock],
] as const

export function blockRoutes(api: Api, context: Context): void {
  newcomerRoutes(api, context)

  api.get(
    '/blocks',
    {
      config: HOSTS,
      schema: {
        summary: 'The patrons whom the host has blocked',
        response: { 200: listOf(blockedReply) },
      },
    },
    async ({ caller }) => ({ items: await readBlocked(context.db, context.now(), caller.id) }),
  )

  for (const [method, summary, change] of ACTIONS) {
    api.route({
      method,
      url: '/blocks/:id',
      config: HOSTS,
      schema: { summary, params: idParams, response: { 200: doneReply } },
      async handler({ caller, params }) {
        await context.command(command => change(command, caller.id, params.id))
        return DONE
      },
    })
  }
}
