import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Users from 'lucide-react-native/icons/users'
import type { ComponentProps, ComponentType, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Director } from '@coop/contracts'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, IconButton, PagedList, RowFrame, Text } from '@/components/ui'
import { useBoard, useMoveDirector } from '@/hooks/useBoard'
import { useFormat } from '@/hooks/useFormat'
import { useOpenLink, usePaneWidth } from '@/hooks/usePane'
import { contactsOf, termText } from './directorFacts'
import { Portrait } from './Portrait'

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
  const format = useFormat()
  const { isOpen } = useOpenLink(href)
  const direction = usePaneWidth() >= ROOM_FOR_BUTTONS ? 'flex-row' : 'flex-col'
  return (
    <View className={`flex-row items-center ${isOpen ? 'bg-selected' : 'bg-transparent'}`}>
      <RowFrame
        href={href}
        className="flex-1 flex-row items-center gap-3 self-stretch py-3 pl-3.5 pr-1"
      >
        <Portrait director={director} size={48} />
        <View className="flex-1 gap-0.5">
          <Text strong>{director.name}</Text>
          <Text tone="link">{director.position}</Text>
          <Text variant="caption" tone="muted">
            {termText(director, format)}
          </Text>
        </View>
      </RowFrame>
      <View className={`pr-1 ${direction}`}>{children}</View>
    </View>
  )
}

interface BoardPanesProps extends Pick<ComponentProps<typeof Screen>, 'back' | 'actions'> {
  base: string
  emptyMessage: string
  Buttons: ComponentType<ButtonsProps>
}

function BoardList({ base, emptyMessage, Buttons, ...header }: BoardPanesProps): ReactElement {
  const board = useBoard()
  const hrefOf = ({ id }: Director): string => `${base}/${id}`
  const last = board.hasMore ? undefined : board.items?.at(-1)
  return (
    <Screen title="Board" scroll={false} {...header}>
      <PagedList
        query={board}
        keyOf={(director) => director.id}
        hrefOf={hrefOf}
        empty={{ icon: Users, title: 'No directors listed yet', message: emptyMessage }}
        renderRow={(director) => (
          <DirectorRow director={director} href={hrefOf(director)}>
            <Buttons
              director={director}
              isFirst={director === board.items?.[0]}
              isLast={director === last}
            />
          </DirectorRow>
        )}
      />
    </Screen>
  )
}

function BoardPanes(props: BoardPanesProps): ReactElement {
  return <TwoPane base={props.base} list={<BoardList {...props} />} />
}

export function BoardLayout(): ReactElement {
  return (
    <BoardPanes
      base="/board"
      back="/more"
      emptyMessage="The office will add them here, with how to reach them."
      Buttons={ContactButtons}
    />
  )
}

export function AdminBoardLayout(): ReactElement {
  return (
    <BoardPanes
      base="/admin/board"
      back="/admin"
      actions={<AddButton label="Add" name="Add director" href="/admin/board/new" />}
      emptyMessage="Choose Add, so that members can reach their board."
      Buttons={OrderButtons}
    />
  )
}
