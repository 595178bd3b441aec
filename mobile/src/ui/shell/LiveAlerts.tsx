export function LiveAlerts(): null {
  return null
}
