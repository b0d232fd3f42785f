/** Runs in the browser: submits the stand-in's form as Wicket's Ajax does. */
const LOADING_MS = 150;

const form = document.querySelector('form');

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  const body = new URLSearchParams([...new FormData(form), [event.submitter.name, '1']]);
  form.innerHTML = `<div class="alert alert-warning">Bezig met laden…</div>`;
  const headers = { 'Wicket-Ajax': 'true', 'Wicket-Ajax-BaseURL': location.pathname };
  const response = await fetch(form.action, { method: 'POST', headers, body });
  const reply = new DOMParser().parseFromString(await response.text(), 'text/xml');
  setTimeout(() => (form.innerHTML = reply.querySelector('component').textContent), LOADING_MS);
});
