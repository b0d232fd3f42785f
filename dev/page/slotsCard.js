import { callPanelApi, perform, showFailure } from './actions.js';
import { byId, setOptions, stamp } from './dom.js';

const partySizes = (most) =>
  Array.from({ length: most }, (_, index) => String(index + 1)).map((id) => ({ id, name: id }));

/** One place's calendar at a stand-in site: publish any slot, and take any away. */
export function bindSlotsCard({ sites, today, suggestedDay }) {
  const form = byId('slot-form');
  const { serviceId, locationId, day, time, persons } = form.elements;
  const services = sites.flatMap((site) => site.services);
  const place = () => ({ serviceId: serviceId.value, locationId: locationId.value });
  const query = () => String(new URLSearchParams(place()));

  function offerService() {
    const { locations, maxPersons } = services.find(({ id }) => id === serviceId.value);
    setOptions(locationId, locations);
    setOptions(persons, partySizes(maxPersons));
    persons.disabled = maxPersons === 1;
  }

  const change = (busyText, method, slot) =>
    perform(busyText, async () => {
      const { message } = await callPanelApi(method, 'slots', slot);
      await listSlots();
      return message;
    });

  function drawSlot({ slot, when }) {
    const { root, withdraw } = stamp('slot', { when });
    withdraw.setAttribute('aria-label', `Take away ${when}`);
    withdraw.addEventListener('click', () => change('Taking away and checking…', 'DELETE', slot));
    return root;
  }

  async function listSlots() {
    const asked = query();
    const slots = await callPanelApi('GET', `slots?${asked}`);
    if (asked !== query()) return;
    byId('slot-count').textContent = `Open here now: ${slots.length || 'none'}`;
    byId('slots').replaceChildren(...slots.map(drawSlot));
  }

  for (const site of sites) {
    const group = Object.assign(document.createElement('optgroup'), { label: site.name });
    group.append(...site.services.map(({ id, name }) => new Option(`${site.name}: ${name}`, id)));
    serviceId.append(group);
  }
  Object.assign(day, { min: today, value: suggestedDay });
  offerService();
  listSlots().catch(showFailure);

  serviceId.addEventListener('change', offerService);
  for (const select of [serviceId, locationId]) {
    select.addEventListener('change', () => listSlots().catch(showFailure));
  }
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const slot = { ...place(), day: day.value, time: time.value, persons: Number(persons.value) };
    change('Publishing and checking…', 'POST', slot);
  });

  return {
    /** Turns to a slot's place, so that it can be taken away in one click. */
    showPlaceOf(slot) {
      serviceId.value = slot.serviceId;
      offerService();
      locationId.value = slot.locationId;
      return listSlots();
    },
  };
}
