/**
 * Prometheus metrics.
 *
 * @typedef {ReturnType<typeof createMetrics>} Metrics
 */
import express from 'express';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { findWorstLateness } from './db/feeds.js';
import { findOutboxAge } from './db/outbox.js';
import { findSiteHealth } from './db/readings.js';

const SECONDS = [0.1, 0.25, 0.5, 1, 2, 5, 15, 60, 300];

/** Gauges come from the database and speak for all processes. Histograms speak for this one. */
export function createMetrics({ pool, intervals }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const define = (Metric, name, help, options) =>
    new Metric({ name: `plekje_${name}`, help, registers: [registry], ...options });

  const gauge = (name, help, find) =>
    define(Gauge, name, help, {
      async collect() {
        this.set(await find(pool, intervals));
      },
    });

  const siteGauge = (name, help, field) =>
    define(Gauge, name, help, {
      labelNames: ['site'],
      async collect() {
        const sites = await findSiteHealth(pool);
        this.reset();
        for (const health of sites) this.set({ site: health.site }, health[field]);
      },
    });

  const histogram = (name, help, label) =>
    define(Histogram, name, help, { labelNames: [label], buckets: SECONDS });

  siteGauge('last_good_read_age_seconds', 'Since a watched site was last read', 'readAgeSeconds');
  siteGauge('failing_locations', 'Watched locations of feeds that cannot be read', 'failing');
  gauge('overdue_seconds', 'How long the most overdue feed has waited', findWorstLateness);
  gauge('outbox_age_seconds', 'How long the oldest alert has waited', findOutboxAge);

  return {
    checkLateness: histogram('check_lateness_seconds', 'From due to started', 'site'),
    readToRelay: histogram('read_to_relay_seconds', "From a site's reply to the relay", 'plan'),

    /** Serves them, on a port that is not the public one. */
    app: express().get('/metrics', async (request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    }),
  };
}
