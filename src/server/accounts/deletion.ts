import type { Command } from '../context'
import { withdrawPatron } from '../requests/withdraw'
import { retireHostVenues } from '../venues/retire'
import { forgetAllWrongPasswords } from './attempts'
import type { UserRow } from './tables'
import { revokeTokens } from './tokens'

/** Every other row of theirs refers to the user, and goes with it. */
export async function deleteUser(command: Command, { id, role, email }: UserRow): Promise<void> {
  if (role === 'host') await retireHostVenues(command, id)
  await withdrawPatron(command, id)
  await revokeTokens(command, id)
  if (email !== null) await forgetAllWrongPasswords(command, id, email)
  await command.db.deleteFrom('users').where('id', '=', id).execute()
}
