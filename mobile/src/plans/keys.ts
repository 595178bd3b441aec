export const planKeys = {
  subscription: ['subscription'],
} as const
