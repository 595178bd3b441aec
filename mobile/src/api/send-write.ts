import { useAccount } from '../state/account'
import { isOnline, whenOnline } from '../state/connection'
import { ApiError, gotNoAnswer, offlineError } from './http'

const NO_ANSWER = {
  unknown:
    'The server did not answer. That may or may not have gone through, so check before you try again.',
  checking: 'The server did not answer. Once it does, you will see here if that went through.',
  not_sent: 'That did not go through. Please try again.',
}

const noAnswer = (code: keyof typeof NO_ANSWER): ApiError =>
  new ApiError(null, code, NO_ANSWER[code])

/**
 * Sends a change, once. If no answer comes, it may still have arrived: `findResult` is called when
 * the server is back, and gives what the write would have given, or undefined if it never happened.
 * It must only read. `onDoubt` gets what to show until then.
 */
export async function sendWrite<Result>(
  write: () => Promise<Result>,
  findResult?: () => Promise<Result | undefined>,
  onDoubt?: (doubt: ApiError) => void,
): Promise<Result> {
  if (!isOnline()) throw offlineError()
  const { token } = useAccount.getState()
  try {
    return await write()
  } catch (error) {
    if (!gotNoAnswer(error)) throw error
  }
  if (!findResult) throw noAnswer('unknown')

  onDoubt?.(noAnswer('checking'))
  for (;;) {
    await whenOnline()
    if (useAccount.getState().token !== token) throw noAnswer('unknown')
    let result: Result | undefined
    try {
      result = await findResult()
    } catch (error) {
      if (gotNoAnswer(error)) continue
      throw noAnswer('unknown')
    }
    if (result === undefined) throw noAnswer('not_sent')
    return result
  }
}
