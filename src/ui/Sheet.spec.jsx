import { render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { Keyboard } from 'react-native'
import { Portal } from 'react-native-paper'

import { createI18n } from '../i18n/i18n'
import { Sheet } from './Sheet'

async function renderOpenSheet() {
  render(
    <I18nextProvider i18n={createI18n()}>
      <Portal.Host>
        <Sheet isVisible title="Spot" onClose={() => {}} />
      </Portal.Host>
    </I18nextProvider>,
  )
  await screen.findByText('Spot')
}

test("on iOS, the inner view of Paper's surface fills the window", async () => {
  await renderOpenSheet()

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ flex: 1 })
})

test('opening a sheet closes the keyboard that would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  await renderOpenSheet()

  expect(dismissKeyboard).toHaveBeenCalled()
})
