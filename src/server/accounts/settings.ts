export interface AccountSettings {}

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {}
