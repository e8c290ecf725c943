/* The public pages' share of the app's design tokens. The fonts are Latin subsets of the app's. */
@font-face { font-family: Inter; src: url(fonts/Inter-Regular.woff2); font-display: swap; }
@font-face { font-family: Inter; src: url(fonts/Inter-SemiBold.woff2); font-weight: 600; font-display: swap; }
@font-face { font-family: Barlow; src: url(fonts/BarlowSemiCondensed-Bold.woff2); font-weight: 700; font-display: swap; }

:root {
  color-scheme: light dark;
  --background: #f1f5f7;
  --surface: #ffffff;
  --surface-variant: #e4ecf0;
  --text: #0a1f2b;
  --text-secondary: #4f6472;
  --primary: #006b7d;
  --accent: #c9f455;
  --on-accent: #0a1f2b;
  --warning: #8a5200;
  --warning-container: #ffefd0;
  --success: #13703f;
  --success-container: #dcf5e4;
  --live: #e11d2e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #06121a;
    --surface: #0e212c;
    --surface-variant: #17303e;
    --text: #edf5f8;
    --text-secondary: #96adba;
    --primary: #55d5e6;
    --warning: #ffc266;
    --warning-container: #3d2c0c;
    --success: #66db98;
    --success-container: #0f3523;
  }
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 16px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
a { color: var(--primary); }
h1, .brand, .metrics dd { font: 700 28px/1.15 Barlow, system-ui, sans-serif; }
.page { display: grid; gap: 12px; max-width: 680px; margin: 0 auto; padding: 16px; }
.brand { display: flex; align-items: center; gap: 10px; padding: 8px 0; font-size: 24px; }
.card { display: grid; gap: 12px; padding: 20px; border-radius: 20px; background: var(--surface); }
.message { gap: 16px; padding: 40px 24px; text-align: center; }
.message p, .secondary { color: var(--text-secondary); }
.button { display: block; width: 100%; padding: 15px 20px; border: 0; border-radius: 18px; background: var(--accent); color: var(--on-accent); font: 600 16px/1.45 Inter, system-ui, sans-serif; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.65; }
.metrics { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px 8px; }
.metrics dt { color: var(--text-secondary); font-size: 13px; }
.metrics dd { font-variant-numeric: tabular-nums; white-space: nowrap; }
.metrics small { color: var(--text-secondary); font-size: 15px; }
