import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { Dimensions, Platform } from 'react-native'
import type { Session } from '@coop/contracts'
import { dismissOverlays } from '@/store/overlays'
import { endSession, startSession, useSession } from '@/store/session'
import { reachServer } from '../../server/test/app-server'
import { stored } from './fakes/asyncStorage'
import { DateTimePickerAndroid } from './fakes/dateTimePicker'
import { network, setConnected } from './fakes/network'
import { secrets } from './fakes/secureStore'

export { PASSWORD } from '../../server/test/society'
export { act, fireEvent, network, screen, secrets, stored, waitFor }

export const PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1180, height: 820 }

// React Native's own fetch goes nowhere under Jest.
async function nodeFetch(url: string, { method, body }: RequestInit = {}) {
  const { data } = await axios({ url, method, data: body })
  return { json: async () => data }
}

export const server = reachServer(
  { url: process.env.EXPO_PUBLIC_SERVER_URL!, controlUrl: process.env.TEST_CONTROL_URL! },
  nodeFetch as typeof fetch
)

export function resize(size: typeof PHONE) {
  const window = { ...size, scale: 2, fontScale: 1 }
  act(() => Dimensions.set({ window, screen: window }))
}

export const setOnline = (online: boolean) => act(() => setConnected(online))

/** The app hears no answer, even to what it asks by itself, until the function returned is called. */
export function holdReplies() {
  let release = () => {}
  const held = new Promise<void>((resolve) => (release = resolve))
  network.onReply = () => held
  return () => act(async () => release())
}

let running: ReturnType<typeof render> | undefined

/** Ends the app as the system would: what is in memory goes, what is on the device stays. */
async function closeApp() {
  running?.unmount()
  running = undefined
  const device = [stored, secrets].map((map) => [map, [...map]] as const)
  dismissOverlays()
  await endSession('ended')
  for (const [map, entries] of device) entries.forEach(([key, value]) => map.set(key, value))
  useSession.setState(useSession.getInitialState())
}

afterEach(closeApp)

interface Opening {
  /** Signs this person in first. Without it, the app starts from what is on the device. */
  as?: Session
  path?: string
  size?: typeof PHONE
}

/** Starts the real route tree. Called again, it is a cold restart. */
export async function openApp({ as, path = '/', size = PHONE }: Opening = {}) {
  await closeApp()
  if (as) {
    await startSession({ token: as.token, member: as.member, society: as.society })
    await closeApp()
  }
  resize(size)
  await rebuildWindow(path)
}

/** As Android does when the text size changes: the screens start again, and memory stays. */
export async function rebuildWindow(path = '/') {
  running?.unmount()
  running = render(<ExpoRoot context={getMockContext('./app')} location={path} />)
  await waitFor(() => expect(useSession.getState().restored).toBe(true))
}

/** Presses a button, row, tab or chip by its name. Of several, the last drawn, which is on top. */
export async function press(name: string | RegExp) {
  const controls = await screen.findAllByRole(/^(button|tab|radio|switch)$/, {
    name,
    disabled: false,
  })
  await act(async () => fireEvent.press(controls.at(-1)!))
}

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    const input = await screen.findByLabelText(label)
    await act(async () => fireEvent.changeText(input, text))
  }
}

export async function pickDate(label: string, date: string) {
  await press(label)
  const onAndroid = Platform.OS === 'android'
  const picker = onAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId('date-picker').props
  await act(async () => picker.onValueChange({}, new Date(`${date}T12:00:00`)))
  if (!onAndroid) await press('Done')
}

export async function see(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0)
}

/** Waits until no button is busy. */
export function settled() {
  // A count, since printing an element into each failed try takes seconds.
  return waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0))
}

export async function pullToRefresh() {
  const lists = screen.root.findAll(
    (node) => node.type === 'RCTScrollView' && !!node.props.refreshControl
  )
  await act(async () => lists.at(-1)!.props.refreshControl.props.onRefresh())
}
