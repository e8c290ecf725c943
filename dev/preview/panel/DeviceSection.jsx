import { Checkbox } from './Checkbox'

export function DeviceSection({ phone }) {
  const { networkStatus, billing } = phone.services
  return (
    <section>
      <h2>Device</h2>
      <Checkbox
        label="Airplane mode"
        isChecked={!networkStatus.isOnline()}
        onChange={(isOn) => networkStatus.setOnline(!isOn)}
      />
      <label>
        The next purchase is{' '}
        <select value={billing.outcome} onChange={(event) => (billing.outcome = event.target.value)}>
          <option>purchased</option>
          <option>cancelled</option>
          <option>failed</option>
        </select>
      </label>
    </section>
  )
}
