import { pressButton } from './pressButton'

export async function openMapTab(phone) {
  await phone.getByRole('tab', { name: 'Map' }).click()
  await phone.getByRole('checkbox', { name: 'Stations' }).waitFor()
}

export async function chooseFilter(phone, chipName, optionName) {
  await pressButton(phone, chipName)
  await phone.getByRole('radio', { name: optionName }).click()
}
