export async function openMapTab(phone) {
  await phone.getByRole('tab', { name: 'Map' }).click()
  await phone.getByRole('checkbox', { name: 'Stations' }).waitFor()
}

export async function chooseFilter(phone, chipName, optionName) {
  await phone.getByRole('button', { name: chipName, exact: true }).click()
  await phone.getByRole('radio', { name: optionName }).click()
}
