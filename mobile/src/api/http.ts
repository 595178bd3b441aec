import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { SERVER_TIME_HEADER, type ErrorBody, type List } from '@domain/api'
import { SECOND } from '@domain/time'

export const TIMEOUT_MS = 10 * SECOND

/** Its message is fit to show a user. `status` is null when the server did not answer. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    /** The refusal's other fields, such as the id of what stood in the way. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message)
  }
}

export const offlineError = (): ApiError =>
  new ApiError(null, 'offline', 'The server did not answer. Check your connection and try again.')

export const gotNoAnswer = (error: unknown): boolean =>
  error instanceof ApiError && error.status === null

export interface Outcome {
  method: string
  path: string
  /** Null when nothing came back from our server. */
  status: number | null
  /** The token that the call carried. */
  token: string | null
  serverTime: number | null
  tookMs: number
}

export interface Http {
  get<Reply>(path: string, query?: object): Promise<Reply>
  post<Reply>(path: string, body?: object): Promise<Reply>
  put<Reply>(path: string, body?: object): Promise<Reply>
  patch<Reply>(path: string, body: object): Promise<Reply>
  delete<Reply>(path: string): Promise<Reply>
  /** For uploads, downloads and conditional calls. */
  send<Reply>(call: AxiosRequestConfig): Promise<AxiosResponse<Reply>>
  /** A large reply, unparsed. It times out only when nothing has arrived for a while. */
  download(path: string): Promise<string>
}

export function createHttp(
  target: () => { serverUrl: string; token: string | null },
  onOutcome?: (outcome: Outcome) => void,
): Http {
  async function send<Reply>(
    call: AxiosRequestConfig,
    abortIsTimeout = false,
  ): Promise<AxiosResponse<Reply>> {
    const { serverUrl, token } = target()
    const startedAt = Date.now()
    const response = await axios
      .request<Reply>({
        baseURL: serverUrl,
        allowAbsoluteUrls: false,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        ...call,
        headers: { ...call.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      })
      .catch((error: unknown) => {
        if (axios.isCancel(error) && !abortIsTimeout) throw error
        return null
      })

    // A proxy's error page or a Wi-Fi sign-in page lacks our header, and is no answer.
    const serverTime = Number(response?.headers[SERVER_TIME_HEADER]) || null
    const answer = serverTime === null ? null : response
    onOutcome?.({
      method: call.method ?? 'GET',
      path: call.url ?? '',
      status: answer?.status ?? null,
      token,
      serverTime,
      tookMs: Date.now() - startedAt,
    })

    if (!answer) throw offlineError()
    // Work that outlives its account must not show the next one its reply, or go on in its name.
    if (answer.status < 400 && token && token !== target().token) {
      throw new ApiError(401, 'signed_out', 'You have signed out.')
    }
    if (answer.status < 400) return answer
    const { code, message, ...details } = { ...(answer.data as Partial<ErrorBody>) }
    throw new ApiError(
      answer.status,
      code ?? 'error',
      message ?? 'The server refused that.',
      details,
    )
  }

  const body = async <Reply>(call: AxiosRequestConfig): Promise<Reply> =>
    (await send<Reply>(call)).data

  async function download(url: string): Promise<string> {
    const stalled = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined
    const waitAgain = (): void => {
      clearTimeout(timer)
      timer = setTimeout(() => stalled.abort(), TIMEOUT_MS)
    }
    const call: AxiosRequestConfig = {
      url,
      timeout: 0,
      signal: stalled.signal,
      responseType: 'text',
      transformResponse: (text, _headers, status) => (status === 200 ? text : JSON.parse(text)),
      onDownloadProgress: waitAgain,
    }
    waitAgain()
    return (await send<string>(call, true).finally(() => clearTimeout(timer))).data
  }

  return {
    send,
    download,
    get: (url, params) => body({ method: 'GET', url, params }),
    post: (url, data = {}) => body({ method: 'POST', url, data }),
    put: (url, data = {}) => body({ method: 'PUT', url, data }),
    patch: (url, data) => body({ method: 'PATCH', url, data }),
    delete: url => body({ method: 'DELETE', url }),
  }
}

export const itemsOf = async <Item>(list: Promise<List<Item>>): Promise<Item[]> =>
  (await list).items
