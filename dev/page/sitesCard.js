import { callPanelApi, perform } from './actions.js';
import { byId, stamp } from './dom.js';

/** A row per stand-in site, to visit it, break it and mend it. */
export function bindSitesCard({ sites, faults }) {
  function drawSite(site) {
    const { root, name, fault } = stamp('site', { name: site.name });
    name.href = site.url;
    fault.setAttribute('aria-label', site.name);
    fault.append(...faults.map((choice) => new Option(choice.name, choice.id)));
    fault.value = site.fault ?? '';
    fault.addEventListener('change', () =>
      perform(`Checking ${site.name}…`, async () => {
        const body = { fault: fault.value || null };
        return (await callPanelApi('PUT', `faults/${site.authority}`, body)).message;
      }),
    );
    return root;
  }

  byId('sites').append(...sites.map(drawSite));
}
