/* The app's tokens (constants/theme.ts) and the parts that every page shares. */

:root {
  --card-padding: 24px;
  --background: #f7f8fa;
  --card: #ffffff;
  --border: #e5e7eb;
  --control-border: #cdd1d8;
  --text: #1a1a2e;
  --secondary-text: #5c6370;
  --accent: #27742c;
  --accent-tint: #e8f5e9;
  --on-accent: #ffffff;
  --danger: #bf2424;
  --danger-tint: #fee2e2;
  --warning: #8a5300;
  --warning-tint: #fff4db;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c1c1e;
    --card: #2c2c2e;
    --border: #3a3a3c;
    --control-border: #55555a;
    --text: #f2f2f7;
    --secondary-text: #aeaeb4;
    --accent: #7bd180;
    --accent-tint: #1a3d20;
    --on-accent: #1c1c1e;
    --danger: #ff9a93;
    --danger-tint: #3d1919;
    --warning: #ffc866;
    --warning-tint: #3d2e10;
  }
}

@media (max-width: 480px) {
  :root {
    --card-padding: 16px;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: clamp(1.375rem, 7vw, 1.75rem);
  line-height: 1.2;
  letter-spacing: -0.5px;
  text-wrap: balance;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.narrow {
  max-width: 480px;
  margin: 0 auto;
  padding: clamp(24px, 5vw, 64px) 16px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: -0.3px;
}

.logo {
  flex: none;
  width: 36px;
  height: 36px;
  background: var(--accent);
  mask: url(logo.svg) center / contain no-repeat;
}

.icon-circle {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: var(--accent-tint);
}

.check {
  width: 32px;
  height: 32px;
  background: var(--accent);
  mask: url(check.svg) center / contain no-repeat;
}

.bullets {
  padding-left: 20px;
}

.bullets li + li {
  margin-top: 8px;
}

.muted,
.small {
  color: var(--secondary-text);
}

.small,
.error {
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
  font-weight: 600;
}

.card {
  padding: var(--card-padding);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(0 0 0 / 8%);
}

.banner {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--accent-tint);
}

.banner.warning {
  background: var(--warning-tint);
}

.banner.danger {
  background: var(--danger-tint);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.field label {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field :is(input, textarea, select) {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1.5px solid var(--control-border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  resize: vertical;
}

.field textarea {
  min-height: calc(3lh + 27px);
  max-height: 70vh;
  field-sizing: content;
}

.field select {
  background: url(chevron.svg) right 16px center / 18px no-repeat var(--card);
  appearance: none;
}

.field [aria-invalid] {
  border-color: var(--danger);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  opacity: 0.6;
}

.button.secondary {
  background: var(--accent-tint);
  color: var(--accent);
}

.button.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.button.plain {
  background: none;
  color: var(--accent);
}
