import { credentialsSchema } from '@domain/schemas/account'

// What a phone runs: joi's browser build, with React Native's own URL.
jest.mock('joi', () => {
  global.self = global
  // eslint-disable-next-line @react-native/no-deep-imports -- it has no other import
  global.URL = require('react-native/Libraries/Blob/URL').URL
  return require('joi/dist/joi-browser.min.js')
})

const accepts = email => !credentialsSchema.validate({ email, password: 'a long password' }).error

test.each(['zoe@bücher.example', 'zoë@example.com', '歌@例え。テスト', 'a@пример.рф'])(
  '%s is an address on a phone too',
  email => expect(accepts(email)).toBe(true),
)

test.each(['zoe@bücher', 'zoe@bü cher.example', 'bücher.example', 'zoe@@bücher.example'])(
  '%s is not',
  email => expect(accepts(email)).toBe(false),
)
