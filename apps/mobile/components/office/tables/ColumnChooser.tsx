import { schemeColumnSchema, SKIP } from '@coop/contracts'
import type { ColumnMatch, ColumnUse, MatchedColumn, SchemeColumn } from '@coop/contracts'
import { accountRules, accountTypes, initialsPrefix } from '@coop/domain'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { ChoiceField, Form, ListRow, RowGroup, SectionLabel } from '@/components/ui'
import { Sheet, TextField, verbatim } from '@/components/ui'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { colors } from '@/lib/theme'
import { titleOf } from './ColumnCard'

interface ColumnChooserProps {
  column: MatchedColumn
  match: ColumnMatch
  onChoose: (use: ColumnUse) => void
  onClose: () => void
}

const typeOptions = accountTypes.map((value) => ({ value, label: accountRules[value].name }))

const isSame = (left: ColumnUse | null, right: ColumnUse): boolean =>
  left && typeof left !== 'string' && typeof right !== 'string'
    ? left.schemeName === right.schemeName && left.type === right.type
    : left === right

function NewScheme({ column, onChoose }: ColumnChooserProps): ReactElement {
  const { heading, use } = column
  const fromHeading = { schemeName: heading, numberPrefix: heading && initialsPrefix(heading) }
  const form = useZodForm(schemeColumnSchema, use && typeof use !== 'string' ? use : fromHeading)
  return (
    <Form
      form={form}
      submitLabel="Use this scheme"
      needsInternet={false}
      askBeforeLeaving={false}
      onSubmit={onChoose}
    >
      <TextField control={form.control} name="schemeName" label="Scheme name" />
      <ChoiceField
        control={form.control}
        name="type"
        label="Type"
        hint="Share capital is a contribution. For a loan, the column is what each member owes."
        options={typeOptions}
      />
      <TextField
        {...verbatim}
        control={form.control}
        name="numberPrefix"
        label="Account numbers start with"
        hint="Each account's number is this, followed by the membership number."
      />
    </Form>
  )
}

/** Asks what one column is. */
export function ColumnChooser(props: ColumnChooserProps): ReactElement {
  const { column, match, onChoose, onClose } = props
  const [isAdding, setAdding] = useState(false)
  const option = (use: ColumnUse, title: string, subtitle?: string): ReactElement => {
    const selected = isSame(column.use, use)
    return (
      <ListRow
        key={`${title} ${subtitle}`}
        {...{ title, subtitle, selected }}
        value={selected && <Check size={18} color={colors.link} />}
        onPress={() => onChoose(use)}
      />
    )
  }
  const schemeOption = (scheme: SchemeColumn): ReactElement =>
    option(scheme, scheme.schemeName, accountRules[scheme.type].name)
  const schemes = (match.makesSchemes || match.schemes.length > 0) && (
    <>
      <SectionLabel title="Amounts in a scheme" />
      <RowGroup>
        {match.schemes.map(schemeOption)}
        {match.makesSchemes && (
          <ListRow title="A new scheme" icon={Plus} onPress={() => setAdding(true)} />
        )}
      </RowGroup>
    </>
  )
  return (
    <Sheet title={`What is “${titleOf(column)}”?`} visible onClose={onClose}>
      {isAdding ? (
        <NewScheme {...props} />
      ) : (
        <>
          <RowGroup>{option(SKIP, 'Not read', 'Leave this column out')}</RowGroup>
          {column.holdsAmounts && schemes}
          <SectionLabel title="A detail of each row" />
          <RowGroup>{match.fields.map(({ name, label }) => option(name, label))}</RowGroup>
          {!column.holdsAmounts && schemes}
        </>
      )}
    </Sheet>
  )
}
