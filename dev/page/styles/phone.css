.phone {
  position: sticky;
  top: 16px;
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / 390px;
  height: clamp(560px, 100dvh - 32px, 868px);
  padding: 0 10px;
  border-radius: 44px;
  background: light-dark(var(--charcoal), #000000);
  box-shadow:
    0 0 0 1px var(--line),
    0 16px 48px var(--shadow);
}

.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 11px 28px 7px;
  color: #ffffff;
  font-size: 13px;
  font-weight: 600;
}

.home-bar {
  width: 120px;
  height: 4px;
  margin: 10px auto;
  border-radius: 2px;
  background: #858379;
}

/* Its children lie on top of each other, the last one uppermost. */
.screen {
  position: relative;
  overflow: clip;
  border-radius: 24px;
  background: var(--page);
}

.screen > * {
  position: absolute;
  width: 100%;
  height: 100%;
}

iframe {
  border: 0;
}

.screen[data-app='open'] > .home,
.screen:not([data-app='open']) > iframe {
  visibility: hidden;
}

.home {
  display: flex;
  flex-direction: column-reverse;
  gap: 24px;
  padding: 16px 12px 32px;
  background: linear-gradient(160deg, #5d6443, var(--charcoal) 70%);
  color: #ffffff;
}

.home p {
  margin: auto 40px 0;
  text-align: center;
}

.home .app-icon {
  display: grid;
  align-self: center;
  gap: 6px;
  padding: 8px;
  background: none;
  color: inherit;
  font-size: 13px;
}

.app-icon img {
  width: 64px;
  box-shadow: 0 0 0 1px #ffffff33;
}

.scrim {
  display: grid;
  place-items: center;
  padding: 32px;
  background: var(--backdrop);
}

.question {
  width: 100%;
  text-align: center;
  animation: appear 0.2s;
}

.browser {
  display: grid;
  grid-template: auto 1fr / 100%;
  background: var(--card);
  animation: appear 0.2s;
}

.browser .row {
  padding: 4px 8px 4px 16px;
  border-bottom: 1px solid var(--line);
  overflow-wrap: anywhere;
}

.browser .muted {
  white-space: nowrap;
}

.browser iframe {
  width: 100%;
  height: 100%;
  background: #ffffff;
}
