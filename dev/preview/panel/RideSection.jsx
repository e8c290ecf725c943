import { useState } from 'react'

import { MINUTE_MS } from '../../../src/domain/durations'
import { readGpx } from '../../../src/domain/gpx/readGpx'
import { runTask } from '../../../src/domain/tasks'
import { Checkbox } from './Checkbox'

const SPEED_UPS = [1, 5, 20, 60]
const PERMISSIONS = ['granted', 'undetermined', 'denied', 'approximate', 'disabled']
const JUMP_AIRTIME_SEC = 1

export function RideSection({ phone }) {
  const { ride, clock } = phone.controls
  return (
    <section>
      <h2>Ride</h2>
      <label>
        Time runs{' '}
        <select value={clock.speedUp} onChange={(event) => (clock.speedUp = Number(event.target.value))}>
          {SPEED_UPS.map((speedUp) => (
            <option key={speedUp} value={speedUp}>
              {speedUp}×
            </option>
          ))}
        </select>
      </label>
      <label>
        Location permission{' '}
        <select
          value={phone.services.location.state.permission}
          onChange={(event) => ride.setPermission(event.target.value)}
        >
          {PERMISSIONS.map((permission) => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      <Checkbox label="No GPS signal" isChecked={!ride.hasSignal} onChange={(isOn) => (ride.hasSignal = !isOn)} />
      <Checkbox
        label="Walk at 2 m/s while paused"
        isChecked={ride.isWalkingWhilePaused}
        onChange={(isOn) => (ride.isWalkingWhilePaused = isOn)}
      />
      <button onClick={() => ride.jump(JUMP_AIRTIME_SEC)}>Jump for {JUMP_AIRTIME_SEC} s</button>
      <ReplayFileInput ride={ride} />
    </section>
  )
}

function ReplayFileInput({ ride }) {
  const [message, setMessage] = useState('')
  async function loadFile(file) {
    ride.replayPoints = null
    if (!file) return setMessage('')
    try {
      const { track, hasTimes } = runTask(readGpx(new Uint8Array(await file.arrayBuffer())))
      if (!hasTimes) return setMessage('This file has no times, so it cannot be replayed.')
      ride.replayPoints = track.points.slice().filter((point) => point.t !== null)
      const minuteCount = Math.ceil((ride.replayPoints.at(-1).t - ride.replayPoints[0].t) / MINUTE_MS)
      setMessage(`Start replays these ${minuteCount} min.`)
    } catch (error) {
      setMessage(error.message)
    }
  }
  return (
    <label>
      Replay a GPX file instead of the simulated ride
      <br />
      <input type="file" accept=".gpx" onChange={(event) => loadFile(event.target.files[0])} /> {message}
    </label>
  )
}
