import type { ColumnMatch, Mapping } from '@coop/contracts'
import Check from 'lucide-react-native/icons/check'
import { useState, type ReactElement } from 'react'
import { Button, Card, FieldFrame, ListRow, RowGroup, SelectButton } from '@/components/ui'
import { Sheet, SwitchRow } from '@/components/ui'
import { colors } from '@/lib/theme'

interface TablePlaceProps {
  match: ColumnMatch
  mapping: Mapping
  onChange: (mapping: Mapping) => void
}

export function TabChoice({ match, mapping, onChange }: TablePlaceProps): ReactElement {
  const names = match.tabs.map(({ name }) => name)
  const read = mapping.tabs ?? match.tabs.filter(({ isRead }) => isRead).map(({ name }) => name)
  // The heading row and the columns were chosen for the first tab that is read.
  const choose = (tabs: string[]): void =>
    onChange(read[0] === undefined || tabs[0] === read[0] ? { ...mapping, tabs } : { tabs })
  return (
    <FieldFrame label="Tabs to read">
      <Card className="py-1.5">
        {names.map((name) => (
          <SwitchRow
            key={name}
            label={name}
            value={read.includes(name)}
            onChange={(on) => choose(names.filter((n) => (n === name ? on : read.includes(n))))}
          />
        ))}
        {read.length < names.length && (
          <Button variant="quiet" label="Read all tabs" onPress={() => choose(names)} />
        )}
      </Card>
    </FieldFrame>
  )
}

const NO_HEADINGS = 'The file has no headings'

export function HeadingRowChoice({ match, mapping, onChange }: TablePlaceProps): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const chosen = mapping.headingRow ?? match.headingRow
  const nameOf = (line: number): string => (line === 0 ? NO_HEADINGS : `Line ${line}`)
  return (
    <FieldFrame label="Heading row">
      <SelectButton label="Heading row" chosen={nameOf(chosen)} onPress={() => setOpen(true)} />
      <Sheet title="Which line has the headings?" visible={isOpen} onClose={() => setOpen(false)}>
        <RowGroup>
          {[{ line: 0, text: undefined }, ...match.topRows].map(({ line, text }) => (
            <ListRow
              key={line}
              title={nameOf(line)}
              subtitle={text}
              selected={line === chosen}
              value={line === chosen && <Check size={18} color={colors.link} />}
              onPress={() => {
                onChange({ ...mapping, headingRow: line })
                setOpen(false)
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </FieldFrame>
  )
}
