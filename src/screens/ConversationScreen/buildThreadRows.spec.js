import { buildMessage } from '../../../dev/test/testMessages'
import { buildThreadRows } from './buildThreadRows'

function buildSecondRow(changes) {
  const messages = [
    buildMessage(1, { sentAt: '2026-07-15T23:50:00Z' }),
    buildMessage(2, { sentAt: '2026-07-15T23:55:00Z', ...changes }),
  ]
  return buildThreadRows(messages, (sentAt) => sentAt.slice(0, 10))[1]
}

test("one rider's messages within five minutes form a run", () => {
  expect(buildSecondRow()).toMatchObject({ startsDay: false, startsRun: false, endsRun: true })
})

test.each([{ sender: { id: 'other' } }, { sentAt: '2026-07-15T23:56:00Z' }, { kind: 'event' }])(
  '%j starts a run',
  (changes) => {
    expect(buildSecondRow(changes).startsRun).toBe(true)
  },
)

test('the first message after midnight starts a day', () => {
  expect(buildSecondRow({ sentAt: '2026-07-16T00:01:00Z' }).startsDay).toBe(true)
})
