import { useEffect, useState } from 'react'

const POLL_INTERVAL_MS = 2000
const MAX_ENTRY_COUNT = 5
const URL_PATTERN = /https?:\/\/[^\s"]+/

/** Shows the newest of what the phone's fakes and the server's fakes were sent. */
export function OutputSection({ phone }) {
  const { config, outputs, liveStatus } = phone.services
  const mail = usePolledList(`${config.apiUrl}/dev/mail`)
  const pushMessages = usePolledList(`${config.apiUrl}/dev/push`)
  return (
    <section>
      <h2>Sent to the fakes</h2>
      <OutputList title="Lock screen" entries={liveStatus.content ? [liveStatus.content] : []} />
      <OutputList title="Phone" entries={outputs} />
      <OutputList title="Mail" entries={mail} />
      <OutputList title="Push" entries={pushMessages} />
    </section>
  )
}

function OutputList({ title, entries }) {
  const texts = entries.slice(-MAX_ENTRY_COUNT).map((entry) => Object.values(entry).join(' · ').slice(0, 600))
  return (
    <details>
      <summary>
        {title} ({entries.length})
      </summary>
      {texts.reverse().map((text, index) => (
        <pre key={index}>
          {text}{' '}
          {URL_PATTERN.test(text) && (
            <a href={text.match(URL_PATTERN)[0]} target="_blank" rel="noreferrer">
              Open
            </a>
          )}
        </pre>
      ))}
    </details>
  )
}

function usePolledList(url) {
  const [entries, setEntries] = useState([])
  useEffect(() => {
    const timer = setInterval(async () => setEntries(await (await fetch(url)).json()), POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [url])
  return entries
}
