import { act, fireEvent, screen } from '@testing-library/react-native'

import { flushPromises } from './flushPromises'

/** Waits for the enabled control with `role` and `name`, presses it and lets the resulting promises settle. */
export async function pressByRole(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false })
  await act(async () => {
    fireEvent.press(control)
    await flushPromises()
  })
}

export function pressButton(name) {
  return pressByRole('button', name)
}

export async function chooseFilter(chipName, optionName) {
  await pressButton(chipName)
  await pressByRole('radio', optionName)
}
