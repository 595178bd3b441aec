/** Android gives Back to the Modal that a layer is, and iOS has no such button. */
export function takeBackButton(_onBack: () => void): () => void {
  return () => {}
}
