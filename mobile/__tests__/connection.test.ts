import './support/phone'
import { focusManager } from '@tanstack/react-query'
import axios from 'axios'
import { AppState } from 'react-native'
import { SERVER_TIME_HEADER } from '@domain/api'
import { sendImport } from '@app/songbook/manage/import/api'
import { http } from '@app/api/client'
import { watchConnection } from '@app/api/watch-connection'
import { useAccount } from '@app/api/current-account'
import { isOnline, useConnection } from '@app/api/online'

const answer = () => ({ status: 200, headers: { [SERVER_TIME_HEADER]: Date.now() }, data: {} })
const request = jest.spyOn(axios, 'request')

beforeEach(() => {
  jest.useFakeTimers()
  request.mockReset().mockImplementation(async () => answer())
})
afterEach(() => jest.useRealTimers())

test.each([
  ['a call failed before anything watched', { serverAnswers: false }],
  ['the device wrongly says that it has no network', { hasNetwork: false }],
])('Offline ends by itself when %s', async (_when, state) => {
  useConnection.setState(state)
  const stop = watchConnection()
  await jest.advanceTimersByTimeAsync(3000)
  stop()
  expect(isOnline()).toBe(true)
})

test('polling resumes when Android opens the screens of a running app again', () => {
  focusManager.setFocused(false)
  AppState.currentState = 'active'
  watchConnection()()
  expect(focusManager.isFocused()).toBe(true)
})

test("an import does not go on in the next host's songbook", async () => {
  useAccount.setState({ token: 'first' })
  request.mockImplementationOnce(async () => {
    useAccount.setState({ token: 'second' })
    return answer()
  })
  const plan = { parts: [[], []], tagNames: [] }
  await expect(sendImport(http, { fileName: 'book.csv', plan })).rejects.toThrow('signed out')
  expect(request).toHaveBeenCalledTimes(1)
})
