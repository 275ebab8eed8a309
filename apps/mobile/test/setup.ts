import { globalAgent } from 'node:http'
import { configure } from '@testing-library/react-native'
import { stored } from './fakes/asyncStorage'
import { resetFinger } from './fakes/biometrics'
import './fakes/fileSystem'
import { resetNetwork } from './fakes/network'
import { resetTray } from './fakes/notifications'
import { PhoneFormData, resetPickers } from './fakes/pickers'
import { secrets } from './fakes/secureStore'
import './fakes/viewer'

jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/asyncStorage'))
jest.mock('@react-native-community/datetimepicker', () => require('./fakes/dateTimePicker'))
jest.mock('@react-native-community/netinfo', () => require('./fakes/network'))
jest.mock('expo-crypto', () => require('./fakes/crypto'))
jest.mock('expo-file-system', () => require('./fakes/fileSystem'))
jest.mock('expo-intent-launcher', () => require('./fakes/viewer'))
jest.mock('expo-document-picker', () => require('./fakes/pickers'))
jest.mock('expo-image-picker', () => require('./fakes/pickers'))
jest.mock('expo-notifications', () => require('./fakes/notifications'))
jest.mock('expo-local-authentication', () => require('./fakes/biometrics'))
jest.mock('expo-screen-capture', () => require('./fakes/switcher'))
jest.mock('expo-sharing', () => require('./fakes/viewer'))
jest.mock('expo-secure-store', () => require('./fakes/secureStore'))

// There is no layout here, so a list is told that it is tall enough for some 30 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}))

jest.mock('@/hooks/data/api', () => {
  const axios = require('axios')
  const create = jest.spyOn(axios, 'create')
  const actual = jest.requireActual('@/hooks/data/api')
  require('./fakes/network').throughNetwork(create.mock.results[0]!.value)
  create.mockRestore()
  return actual
})

// Loading the routes can hold this thread until the server has closed an idle connection.
Object.assign(globalAgent, { keepAlive: false })

Object.assign(globalThis, { FormData: PhoneFormData })

configure({ asyncUtilTimeout: 60_000 })

// Answers come from a real server at their own time, so no test can wrap them in act().
const logError = console.error
console.error = (...parts) =>
  void (
    /not wrapped in act|not configured to support act/.test(String(parts[0])) || logError(...parts)
  )

beforeEach(() => {
  stored.clear()
  secrets.clear()
  resetNetwork()
  resetTray()
  resetPickers()
  resetFinger()
})

// The chart library starts a half-second fade as it mounts, and does not stop it when it unmounts.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 600)))
