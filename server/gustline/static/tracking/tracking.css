:root { --map-water: #c6e3ee; --map-land: #f5f2e9; --map-coastline: #9cc4d3; --shadow: 0 2px 10px #0a1f2b29; }
@media (prefers-color-scheme: dark) {
  :root { --map-water: #0b2e42; --map-land: #1c2a30; --map-coastline: #2f5568; }
}

[hidden] { display: none !important; }
.tracking { position: relative; display: flex; flex-direction: column; min-height: 100dvh; }
.tracking .brand { align-self: center; margin-top: 16px; font-size: 20px; gap: 8px; }
.panel { position: relative; display: grid; align-content: start; gap: 12px; width: 100%; max-width: 560px; margin: 0 auto; padding: 16px; background: var(--background); }
.ride, .position { display: grid; gap: 12px; }
.position .card { padding: 16px; }
.skeleton { height: 280px; background: var(--surface-variant); }
.beacon { justify-self: center; width: 24px; height: 24px; margin: 36px; border-radius: 50%; background: var(--primary); box-shadow: 0 0 0 14px color-mix(in srgb, var(--primary) 22%, transparent), 0 0 0 32px color-mix(in srgb, var(--primary) 9%, transparent); }

.map { position: relative; flex: 1 0 46svh; min-height: 260px; }
.map canvas { position: absolute; width: 100%; height: 100%; cursor: grab; touch-action: none; }
.map:not([hidden]) + .brand { position: absolute; top: 12px; left: 12px; margin: 0; padding: 8px 16px 8px 10px; border-radius: 22px; background: var(--surface); box-shadow: var(--shadow); }
.map:not([hidden]) ~ .panel { margin-top: -20px; border-radius: 24px 24px 0 0; }
.map-buttons { position: absolute; top: 12px; right: 12px; display: grid; gap: 8px; }
.map-buttons button { width: 44px; height: 44px; padding: 11px; border: 0; border-radius: 50%; background: var(--surface); box-shadow: var(--shadow); cursor: pointer; }
.map-buttons button:active { opacity: 0.65; }
.map-buttons svg { display: block; fill: none; stroke: var(--text); stroke-width: 2.2; stroke-linecap: round; }
.map-footer { position: absolute; inset: auto 16px 26px; display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 0 8px; color: var(--text-secondary); font-size: 11px; pointer-events: none; }
.map-footer a { color: inherit; font-size: 10px; text-decoration: none; pointer-events: auto; }
.scale { padding-left: 4px; border: solid var(--text-secondary); border-width: 0 1.5px 1.5px; font-weight: 600; white-space: nowrap; }

.heading, .update, .location { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.heading { padding: 0 4px; }
.heading [role='status'] { flex: none; }
.pill { display: flex; align-items: center; gap: 6px; padding: 6px 14px; border-radius: 18px; background: var(--surface-variant); font-size: 14px; font-weight: 600; }
.pill.live { background: var(--live); color: #ffffff; }
.pill.live::before { content: ''; width: 9px; height: 9px; border-radius: 50%; background: currentColor; }
.notice { padding: 12px 16px; border-radius: 16px; background: var(--surface-variant); font-size: 15px; }
.warning { background: var(--warning-container); color: var(--warning); }
.sos { background: var(--live); color: #ffffff; }
.sos-title { font-size: 18px; font-weight: 600; overflow-wrap: anywhere; }
.has-open-sos .success { background: var(--surface-variant); color: var(--text); }
.success { background: var(--success-container); color: var(--success); font-weight: 600; }
.update { align-items: end; padding-bottom: 12px; border-bottom: 1px solid var(--surface-variant); }
.update .secondary { font-size: 14px; white-space: nowrap; text-align: right; }
.label { color: var(--text-secondary); font-size: 13px; }
.figure { font: 700 28px/1.15 Barlow, system-ui, sans-serif; font-variant-numeric: tabular-nums; }
.metrics dd { align-self: end; }
.metrics div { display: grid; }
.is-low { color: var(--warning); }
.coordinates { font: 700 22px/1.25 Barlow, system-ui, sans-serif; font-variant-numeric: tabular-nums; user-select: all; -webkit-user-select: all; }
.location .button { flex: none; width: auto; min-width: 84px; padding: 11px 16px; border-radius: 14px; }
.street-map { margin: -12px 0 -10px; padding: 12px 0; font-size: 14px; font-weight: 600; text-decoration: none; }

@media (max-width: 359px) {
  .location { flex-direction: column; align-items: stretch; }
}

@media (min-width: 768px) {
  .tracking:has(.map:not([hidden])) { flex-direction: row; height: 100dvh; }
  .map { flex: 1; }
  .map-footer { bottom: 10px; }
  .map:not([hidden]) ~ .panel { width: 400px; margin: 0; padding-top: 24px; border-radius: 0; overflow-y: auto; }
}
