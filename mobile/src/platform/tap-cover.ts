/** A square around a point, or with no point the whole window. */
export interface Cover {
  centre: { x: number; y: number } | null
  reach: number
}

/** Only a browser needs one. On a phone, each control asks the kit's tap guard. */
export function coverFromTaps(_cover: Cover | null): void {}
