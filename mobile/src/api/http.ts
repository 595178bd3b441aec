import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { SERVER_TIME_HEADER, type ErrorBody, type List } from '@domain/api'
import type { BodyOf, Endpoint, QueryOf, ReplyOf } from '@domain/endpoints'
import { SECOND } from '@domain/time'
import { describeProxyFault } from './proxy-faults'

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

export const offlineError = (
  message = 'The server did not answer. Check your connection and try again.',
): ApiError => new ApiError(null, 'offline', message)

/** It may or may not have arrived. What a proxy refused did not. */
export const gotNoAnswer = (error: unknown): boolean =>
  error instanceof ApiError && error.status === null && error.code !== 'proxy_refused'

/** It has no status, so that a proxy's 401 or 404 can never pass for the server's. */
function proxyErrorOf({ status }: AxiosResponse): ApiError | null {
  const message = describeProxyFault(status)
  if (message === null) return null
  return status < 500 ? new ApiError(null, 'proxy_refused', message) : offlineError(message)
}

export interface Outcome {
  method: string
  path: string
  isDownload: boolean
  /** Null when nothing came back from our server. */
  status: number | null
  /** What answered in the server's place, if that was an error. */
  proxyError: ApiError | null
  /** The token that was sent. */
  token: string | null
  serverTime: number | null
  tookMs: number
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
type Pattern<M extends Method, E = Endpoint> = E extends `${M} ${infer Text}` ? Text : never

/** A pattern whose parameters `pathTo` has filled in. */
export type FilledPath<P extends string> = P extends unknown ? string & { pattern: P } : never
type Path<M extends Method> = Exclude<Pattern<M>, `${string}:${string}`> | FilledPath<Pattern<M>>
type At<M extends Method, P extends string> = Endpoint &
  `${M} ${P extends { pattern: infer Text extends string } ? Text : P}`

type Values<P> = P extends `${string}:${infer Rest}` ? [string, ...Values<Rest>] : []

/** `pathTo('/venues/:id', venueId)`. */
export const pathTo = <P extends Pattern<Method>>(
  pattern: P,
  ...values: Values<P>
): FilledPath<P> =>
  pattern.replace(/:\w+/g, () => encodeURIComponent(values.shift()!)) as FilledPath<P>

type Options<E extends Endpoint> = Pick<
  AxiosRequestConfig,
  'headers' | 'timeout' | 'withCredentials'
> & { params?: QueryOf<E> }
/** The query or the body, which can be left out only where the endpoint needs none. */
type Inputs<Input, E extends Endpoint> = undefined extends Input
  ? [input?: Input, options?: Options<E>]
  : [input: Input, options?: Options<E>]
type Verb<M extends Method> = <P extends Path<M>>(
  path: P,
  ...inputs: Inputs<M extends 'GET' ? QueryOf<At<M, P>> : BodyOf<At<M, P>>, At<M, P>>
) => Promise<ReplyOf<At<M, P>>>

/** Paths, queries, bodies and replies are checked against the server's `Endpoints`. */
export type Http = { [M in Method as Lowercase<M>]: Verb<M> } & {
  /** A large reply, unparsed. It times out only when nothing has arrived for a while. */
  download(path: Path<'GET'>): Promise<string>
  /** Unchecked, and with the status and headers. The app itself uses the verbs. */
  send(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>>
}

export function createHttp(
  target: () => { serverUrl: string; token: string | null },
  onOutcome?: (outcome: Outcome) => void,
): Http {
  async function send<Reply>(
    config: AxiosRequestConfig,
    isDownload = false,
  ): Promise<AxiosResponse<Reply>> {
    const { serverUrl, token } = target()
    const startedAt = Date.now()
    const response = await axios
      .request<Reply>({
        baseURL: serverUrl,
        allowAbsoluteUrls: false,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        ...config,
        headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      })
      .catch((error: unknown) => {
        // A download is aborted only when it stalls.
        if (axios.isCancel(error) && !isDownload) throw error
        return null
      })

    // A proxy's error page or a Wi-Fi sign-in page lacks our header, and is no answer.
    const serverTime = Number(response?.headers[SERVER_TIME_HEADER]) || null
    const answer = serverTime === null ? null : response
    const proxyError = response && !answer ? proxyErrorOf(response) : null
    onOutcome?.({
      method: config.method ?? 'GET',
      path: config.url ?? '',
      isDownload,
      status: answer?.status ?? null,
      proxyError,
      token,
      serverTime,
      tookMs: Date.now() - startedAt,
    })

    if (!answer) throw proxyError ?? offlineError()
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

  const verb =
    (method: Method) =>
    async <Reply>(url: string, input?: unknown, options?: object): Promise<Reply> => {
      const content =
        method === 'GET' ? { params: input } : method !== 'DELETE' && { data: input ?? {} }
      return (await send<Reply>({ method, url, ...content, ...options })).data
    }

  async function download(url: string): Promise<string> {
    const stalled = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined
    const waitAgain = (): void => {
      clearTimeout(timer)
      timer = setTimeout(() => stalled.abort(), TIMEOUT_MS)
    }
    const config: AxiosRequestConfig = {
      url,
      timeout: 0,
      signal: stalled.signal,
      responseType: 'text',
      transformResponse: (text, headers, status) =>
        status === 200 || !headers[SERVER_TIME_HEADER] ? text : JSON.parse(text),
      onDownloadProgress: waitAgain,
    }
    waitAgain()
    return (await send<string>(config, true).finally(() => clearTimeout(timer))).data
  }

  return {
    send,
    download,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  }
}

export const itemsOf = async <Item>(list: Promise<List<Item>>): Promise<Item[]> =>
  (await list).items
