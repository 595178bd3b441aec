import { Linking } from 'react-native'
import type { ReturnTarget } from '@domain/account'

export const RETURN_TARGET: ReturnTarget = 'phone'

/** The system browser, where the user can see whose page asks for their password. */
export const openProviderPage = (url: string): Promise<void> => Linking.openURL(url)
