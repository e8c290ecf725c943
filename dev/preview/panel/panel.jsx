import { useEffect, useReducer } from 'react'
import { createRoot } from 'react-dom/client'

import { AccountSection } from './AccountSection'
import { DeviceSection } from './DeviceSection'
import { OutputSection } from './OutputSection'
import { RideSection } from './RideSection'

const REFRESH_INTERVAL_MS = 500

/** Each section takes `phone`: the `window.gustline` of the app's frame. */
function ControlPanel() {
  const [, refresh] = useReducer((count) => count + 1, 0)
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
  const phone = document.getElementById('phone').contentWindow.gustline
  if (!phone) return null
  return (
    <div onChange={refresh}>
      <AccountSection phone={phone} />
      <RideSection phone={phone} />
      <DeviceSection phone={phone} />
      <OutputSection phone={phone} />
    </div>
  )
}

createRoot(document.getElementById('panel')).render(<ControlPanel />)
