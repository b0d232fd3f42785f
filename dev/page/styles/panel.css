.bar {
  display: none;
}

.intro {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 8px 0 16px;
}

.intro img {
  width: 48px;
  box-shadow: 0 0 0 1px var(--line);
}

.intro a {
  white-space: nowrap;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.stack,
.card,
.steps,
.alerts,
.sites {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.stack {
  gap: 16px;
}

.card {
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 4px 16px var(--shadow);
}

.row,
.heading {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row > :first-child {
  margin-right: auto;
}

.row > button {
  flex-shrink: 0;
}

.heading button {
  margin: -10px -8px -10px auto;
}

.steps li {
  display: flex;
  gap: 10px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: none;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--well);
  font-size: 13px;
  font-weight: 600;
  line-height: 22px;
  text-align: center;
}

.steps .done::before {
  content: '✓';
  background: var(--lime);
  color: var(--charcoal);
}

/* A live region has to stay in the page while it is empty. */
.alerts:empty,
.outcome:empty {
  position: absolute;
  padding: 0;
}

.card .alerts,
.slots {
  max-height: 248px;
  overflow-y: auto;
}

:is(.alerts, .slots) button {
  outline-offset: -2px;
}

.alert {
  display: grid;
  grid-template-columns: 36px 1fr auto;
  column-gap: 12px;
  width: 100%;
  padding: 12px;
  border-radius: 16px;
  background: var(--well);
  font-size: 14px;
  font-weight: 400;
  text-align: left;
}

.alert img {
  grid-row: span 2;
  align-self: center;
  width: 100%;
}

.alert [data-part='body'] {
  grid-column: span 2;
}

.empty {
  padding: 20px 16px;
  border: 1px dashed var(--edge);
  border-radius: 16px;
  color: var(--muted);
  font-size: 14px;
  text-align: center;
}

.slots li {
  border-top: 1px solid var(--line);
  font-size: 14px;
}

.slots button {
  flex: none;
}

.sites select {
  width: 62%;
}

.sites select:has(:checked:not([value=''])) {
  border-color: var(--danger);
  background-color: var(--danger-tint);
  color: var(--danger);
}

.outcome {
  position: sticky;
  bottom: 16px;
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--text);
  color: var(--page);
  pointer-events: none;
}

.outcome[data-state='failed'] {
  background: var(--danger);
}
