import { FlashList } from '@shopify/flash-list'
import { render, screen } from '@testing-library/react-native'
import { Text, View } from 'react-native'

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 100, height: 40 } } }

function Cell(props) {
  return <View testID={`cell-${props.index}`} {...props} />
}

function List({ data }) {
  return <FlashList data={data} CellRendererComponent={Cell} renderItem={({ item }) => <Text>{item}</Text>} />
}

test('FlashList ignores the layout event of a removed row', async () => {
  render(<List data={['first', 'second']} />)
  const { onLayout } = (await screen.findByTestId('cell-1')).props

  screen.rerender(<List data={['first']} />)

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow()
})
