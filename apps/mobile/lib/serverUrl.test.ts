import { serverProblem } from './serverUrl'

test('a release build refuses any server address that is not https', () => {
  expect(serverProblem('https://portal.example.org', true)).toBeNull()
  expect(serverProblem('http://portal.example.org', true)).toMatch(/not encrypted/)
  expect(serverProblem('portal.example.org', true)).toMatch(/not encrypted/)
  expect(serverProblem('', true)).toMatch(/EXPO_PUBLIC_SERVER_URL/)
})

test('a development build may use plain http', () => {
  expect(serverProblem('http://localhost:4000', false)).toBeNull()
})
