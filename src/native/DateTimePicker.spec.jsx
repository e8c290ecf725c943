import '../../dev/test/nativeLibraries'

import { render, screen } from '@testing-library/react-native'

import { DateTimePicker } from './DateTimePicker'

it('calls the latest onConfirm from a dialog that holds its first callback', () => {
  const onConfirm = jest.fn()
  render(<DateTimePicker isVisible date={new Date(0)} onConfirm={() => {}} />)
  const firstProps = screen.root.props
  screen.rerender(<DateTimePicker isVisible date={new Date(0)} onConfirm={onConfirm} />)
  firstProps.onConfirm(new Date(1000))
  expect(onConfirm).toHaveBeenCalledWith(new Date(1000))
})

it('keeps the date object while its time is unchanged', () => {
  render(<DateTimePicker isVisible date={new Date(0)} />)
  const firstDate = screen.root.props.date
  screen.rerender(<DateTimePicker isVisible date={new Date(0)} />)
  expect(screen.root.props.date).toBe(firstDate)
})
