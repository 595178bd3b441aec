/** A phone app has no tab to close, and gets no say when it is ended. */
export function holdPage(): () => void {
  return () => {}
}
