button,
select,
input {
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 15px;
  font-weight: 400;
}

select {
  padding-right: 32px;
  appearance: none;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='12' height='8' fill='none' stroke='%23858379' stroke-width='2' stroke-linecap='round'%3E%3Cpath d='m1 1.5 5 5 5-5'/%3E%3C/svg%3E");
  background-position: right 12px center;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
}

select:disabled {
  background: var(--well);
}

button {
  border-color: transparent;
  background: var(--tint);
  font-weight: 600;
  cursor: pointer;
  transition: scale 0.1s;
}

button:hover {
  border-color: var(--muted);
}

button:active {
  scale: 0.98;
}

button.filled {
  background: var(--filled);
  color: var(--on-filled);
}

button.quiet {
  background: none;
  font-size: 14px;
}

button.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.buttons > * {
  flex: auto;
}

label,
legend,
h3 {
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}

label {
  display: grid;
  gap: 4px;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(140px, 40%), 1fr));
  align-items: end;
  gap: 12px;
}

.fields .whole {
  grid-column: 1 / -1;
}

/* A group of radio buttons, drawn as a segmented control. */
fieldset {
  display: flex;
  gap: 2px;
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 4px;
}

fieldset label {
  position: relative;
  flex: 1;
  place-items: center;
  min-height: 44px;
  background: var(--well);
  font-size: 14px;
  white-space: nowrap;
}

fieldset label:first-of-type {
  border-radius: 12px 0 0 12px;
}

fieldset label:last-of-type {
  border-radius: 0 12px 12px 0;
}

fieldset label:not(:has(:checked)) {
  font-weight: 400;
}

fieldset label:has(:checked) {
  background: var(--lime);
  color: var(--charcoal);
}

fieldset input {
  position: absolute;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.count {
  display: inline-block;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--lime);
  color: var(--charcoal);
  font-size: 13px;
  font-weight: 600;
  line-height: 22px;
  text-align: center;
}
