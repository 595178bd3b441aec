/** A stand-in for the browser's audio element. While `isInterrupted`, as by a phone call, it will not play. */
export function fakePocketPlayer() {
  const player = {
    isOpen: false,
    isPaused: true,
    isInterrupted: false,
    isRinging: false,
    card: null,
    onChange: () => undefined,
    open(onChange) {
      return Object.assign(player, { onChange, isOpen: true })
    },
    interrupt() {
      player.isInterrupted = player.isPaused = true
      player.onChange()
    },
    resume() {
      player.isInterrupted = player.isPaused = false
      player.onChange()
    },
    isPlaying: () => !player.isPaused,
    play: () => void (player.isPaused = player.isInterrupted),
    async ring() {
      player.play()
      return (player.isRinging = !player.isPaused)
    },
    stopRinging: () => void (player.isRinging = false),
    show: card => void (player.card = card),
    close: () => void Object.assign(player, { isOpen: false, isPaused: true, isRinging: false }),
  }
  return player
}
