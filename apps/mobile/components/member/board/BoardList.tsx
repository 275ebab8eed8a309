import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Users from 'lucide-react-native/icons/users'
import type { ComponentType, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Director } from '@coop/contracts'
import { TwoPane } from '@/components/layout'
import { RecordList, type ListHeader } from '@/components/layout/records'
import { AddButton, IconButton, RowFrame, Text } from '@/components/ui'
import { useBoard, useMoveDirector } from '@/hooks/data/useBoard'
import { useOpenLink, usePaneWidth, useRoomForIcon } from '@/hooks/ui/usePane'
import { contactsOf } from './directorFacts'
import { Portrait } from './Portrait'
import { Term } from './Term'

/** In a narrower pane a row's two buttons stand one above the other. */
const ROOM_FOR_BUTTONS = 360

interface ButtonsProps {
  director: Director
  isFirst: boolean
  isLast: boolean
}

function ContactButtons({ director }: ButtonsProps): ReactNode {
  return contactsOf(director).map(({ action, icon, open }) => (
    <IconButton key={action} icon={icon} label={`${action} ${director.name}`} onPress={open} />
  ))
}

function OrderButtons({ director, isFirst, isLast }: ButtonsProps): ReactNode {
  const move = useMoveDirector(director.id)
  return (['up', 'down'] as const).map((direction) => (
    <IconButton
      key={direction}
      icon={direction === 'up' ? ArrowUp : ArrowDown}
      label={`Move ${director.name} ${direction}`}
      disabled={direction === 'up' ? isFirst : isLast}
      busy={move.busy}
      needsInternet
      onPress={() => void move.run({ direction })}
    />
  ))
}

interface DirectorRowProps {
  director: Director
  href: string
  children: ReactNode
}

function DirectorRow({ director, href, children }: DirectorRowProps): ReactElement {
  const { isOpen } = useOpenLink(href)
  const hasRoom = useRoomForIcon()
  const direction = usePaneWidth() >= ROOM_FOR_BUTTONS || !hasRoom ? 'flex-row' : 'flex-col'
  return (
    <View
      className={`${hasRoom ? 'flex-row items-center' : 'flex-col items-end'} ${isOpen ? 'bg-selected' : 'bg-transparent'}`}
    >
      <RowFrame
        href={href}
        className="shrink grow flex-row items-center gap-3 self-stretch py-3 pl-3.5 pr-1"
      >
        {hasRoom && <Portrait director={director} size={48} />}
        <View className="flex-1 gap-0.5">
          <Text strong>{director.name}</Text>
          <Text tone="link">{director.position}</Text>
          <Term director={director} />
        </View>
      </RowFrame>
      <View className={`pr-1 ${direction}`}>{children}</View>
    </View>
  )
}

interface BoardListProps extends ListHeader {
  whenEmpty: string
  Buttons: ComponentType<ButtonsProps>
}

function BoardList({ whenEmpty, Buttons, ...header }: BoardListProps): ReactElement {
  const board = useBoard()
  const first = board.items?.[0]
  const last = board.hasMore ? undefined : board.items?.at(-1)
  return (
    <RecordList
      {...header}
      title="Board"
      query={board}
      empty={{ icon: Users, title: 'No directors listed yet', message: whenEmpty }}
      renderRow={(director, href) => (
        <DirectorRow director={director} href={href}>
          <Buttons director={director} isFirst={director === first} isLast={director === last} />
        </DirectorRow>
      )}
    />
  )
}

export function BoardLayout(): ReactElement {
  const whenEmpty = 'The office will add them here, with how to reach them.'
  const list = <BoardList back="/more" whenEmpty={whenEmpty} Buttons={ContactButtons} />
  return <TwoPane base="/board" list={list} />
}

export function AdminBoardLayout(): ReactElement {
  const add = <AddButton label="Add" name="Add director" href="/admin/board/new" />
  const whenEmpty = 'Choose Add, so that members can reach their board.'
  const list = (
    <BoardList back="/admin" actions={add} whenEmpty={whenEmpty} Buttons={OrderButtons} />
  )
  return <TwoPane base="/admin/board" list={list} />
}
