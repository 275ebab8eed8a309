import type { ReactElement } from 'react'
import type { DateInputProps } from './dateInputProps'

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, mode = 'date', min, max = '2999-12-31', invalid, onEnter } = props
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      {...(mode === 'date' && { min, max })}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onEnter?.()}
      className={`min-h-12 w-full rounded-control border border-solid bg-transparent px-3 font-regular text-base text-ink outline-none focus-within:border-ink focus-within:bg-bar ${invalid ? 'border-debit' : 'border-outline'}`}
    />
  )
}
