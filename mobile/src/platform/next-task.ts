/** Resolves once waiting touches and frames have had their turn. */
export const nextTask = (): Promise<void> => new Promise(resume => setTimeout(resume, 0))
