import type { ReturnTarget } from '@domain/account'

export const RETURN_TARGET: ReturnTarget = 'browser'

export const openProviderPage = async (url: string): Promise<void> => location.assign(url)
