/* The signed-in pages of the staff console. The tokens are in site.css. */

.console {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}

.console main {
  max-width: 1120px;
  padding: 32px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 16px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--card);
}

.sidebar .brand {
  padding: 0 8px;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}

.sidebar nav a,
.tabs a {
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 12px;
  color: var(--secondary-text);
  font-weight: 600;
  text-decoration: none;
}

.sidebar nav a:hover,
a.list-row:hover {
  background: var(--background);
}

.sidebar nav a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}

.account {
  padding: 16px 16px 0;
  border-top: 1px solid var(--border);
}

.account strong {
  display: block;
}

.account .button,
.confirmation summary {
  padding-inline: 0;
}

.confirmation summary.button {
  color: var(--danger);
}

time {
  white-space: nowrap;
}

.card-header .small {
  margin-left: auto;
}

.page-header h1 {
  margin-bottom: 4px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 8px;
}

.tabs {
  display: flex;
  align-self: flex-start;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.tabs a {
  justify-content: center;
  min-width: 112px;
  border-radius: 9px;
}

.tabs a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}

.list {
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.list li + li {
  border-top: 1px solid var(--border);
}

.list-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 16px var(--card-padding);
  outline-offset: -3px;
  color: inherit;
  text-decoration: none;
}

.list-row > :first-child {
  display: flex;
  flex: 1 1 16rem;
  flex-direction: column;
  gap: 2px;
}

.badge {
  flex: none;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--border);
  font-size: 0.8125rem;
  font-weight: 600;
}

.badge.accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.badge.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.badge.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.empty {
  padding: 48px 24px;
  text-align: center;
}

.empty h2 {
  margin: 16px 0 4px;
}

.member-text {
  max-width: 72ch;
  white-space: pre-wrap;
}

.caption {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.confirmation p {
  flex: 1 1 16rem;
}

.confirmation .row {
  gap: 12px 16px;
  padding: 12px 16px;
  border: 1px solid var(--danger);
  border-radius: 12px;
}

.images img {
  display: block;
  max-width: 100%;
  height: 160px;
  border-radius: 12px;
  object-fit: contain;
}

.reports,
.messages {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.reports {
  padding: 16px;
  border-radius: 12px;
  background: var(--background);
}

.messages {
  max-width: 560px;
}

.messages li {
  align-self: flex-end;
  max-width: 85%;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--accent-tint);
}

.messages .small {
  display: block;
}

.messages li.reported {
  align-self: flex-start;
  background: var(--warning-tint);
}

.row > .confirmation {
  margin-left: 8px;
}

.row > .confirmation[open] {
  flex-basis: 100%;
  margin-left: 0;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 390px;
  align-items: start;
  gap: 16px;
}

.columns #body {
  min-height: 14lh;
}

.invitation-form {
  max-width: 640px;
}

.action-bar {
  position: sticky;
  bottom: 0;
  margin: 0 calc(-1 * var(--card-padding)) calc(-1 * var(--card-padding));
  padding: 16px var(--card-padding);
  border-top: 1px solid var(--border);
  border-radius: 0 0 16px 16px;
  background: var(--card);
}

.preview {
  font-size: 1.0625rem;
  line-height: 1.6;
}

.preview > * + * {
  margin-top: 16px;
}

.preview .preview-title {
  margin-top: 8px;
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.5px;
}

.preview-summary {
  color: var(--secondary-text);
}

.preview :is(h1, h2) {
  font-size: 1.375rem;
}

.preview hr {
  border: 0;
  border-top: 1px solid var(--control-border);
}

.preview :is(ul, ol) {
  padding-left: 24px;
}

.preview blockquote {
  padding: 16px;
  border-radius: 12px;
  background: var(--accent-tint);
}

.preview pre {
  white-space: pre-wrap;
}

.preview table {
  width: 100%;
  border-collapse: collapse;
}

.preview :is(th, td) {
  padding: 8px;
  border-bottom: 1px solid var(--control-border);
  text-align: left;
}

@media (max-width: 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 760px) {
  .console {
    display: block;
  }

  .console main {
    padding: 24px 16px;
  }

  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 0 8px;
    height: auto;
    padding: 8px 16px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  .sidebar .brand {
    padding: 0;
  }

  .sidebar nav {
    display: grid;
    grid-area: 3 / span 2;
    grid-template-columns: repeat(2, 1fr);
    margin: 8px 0;
  }

  .sidebar nav a {
    justify-content: center;
    padding: 0 8px;
    background: var(--background);
  }

  .account {
    display: contents;
  }

  .account p {
    grid-area: 2 / span 2;
  }

  .account strong {
    display: inline;
  }

  .card-header .small {
    flex-basis: 100%;
  }

  .action-bar {
    position: static;
  }

  .tabs {
    align-self: stretch;
  }

  .tabs a {
    flex: 1;
  }

  .row > :is(.button, form),
  .row > form .button {
    flex-grow: 1;
  }

  .row > form {
    display: flex;
  }

  .row > .confirmation {
    flex-basis: 100%;
    margin-left: 0;
  }
}
