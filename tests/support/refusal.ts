import { expect } from 'vitest'

/** Expects a call to be refused with a status, and optionally a message. */
export const refused = (call, status, message = /./) =>
  expect(call).rejects.toMatchObject({ status, message: expect.stringMatching(message) })
