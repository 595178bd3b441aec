import type { ProfileChange } from '@domain/account'
import { updateUser } from '../../state/account'
import { changeProfile } from '../calls/account'
import { http } from '../client'
import { useWrite, type Write } from './use-write'

export const useUpdateProfile = (): Write<ProfileChange, void> =>
  useWrite(async change => updateUser(await changeProfile(http, change)))
