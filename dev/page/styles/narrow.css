/* At phone width the app fills the window under a slim bar, from which the panel unfolds. */

body {
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  align-items: stretch;
  gap: 0;
  height: 100dvh;
  padding: 0;
}

.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 4px 0 16px;
  border-bottom: 1px solid var(--line);
  background: var(--card);
}

.bar button {
  display: flex;
  align-items: center;
  gap: 8px;
}

.bar button::after {
  content: '';
  padding: 3px;
  border: solid;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
  translate: 0 -2px;
}

.bar [aria-expanded='true']::after {
  rotate: 225deg;
  translate: 0 2px;
}

.phone,
.panel {
  position: relative;
  top: 0;
  grid-area: 2 / 1;
}

.phone {
  grid-template: 100% / 100%;
  height: auto;
  padding: 0;
  box-shadow: none;
}

.screen {
  border-radius: 0;
}

.panel {
  overflow-y: auto;
  padding: 8px 16px 16px;
  background: var(--page);
}

.status-bar,
.home-bar,
.bar:has([aria-expanded='false']) ~ .panel {
  display: none;
}

.bar:has([aria-expanded='true']) ~ .phone {
  visibility: hidden;
}
