-- Up Migration

------------------------------------------------------------------------------------------------
-- Words that the queries share

-- One clock for every process. Not now(): that is the start of the transaction, which may lie
-- before a long wait for a lock.
CREATE FUNCTION clock() RETURNS timestamptz STABLE
RETURN statement_timestamp();

CREATE FUNCTION dutch_clock() RETURNS timestamp STABLE
RETURN clock() AT TIME ZONE 'Europe/Amsterdam';

CREATE FUNCTION dutch_today() RETURNS date STABLE
RETURN dutch_clock()::date;

CREATE FUNCTION seconds(amount float8) RETURNS interval IMMUTABLE
RETURN make_interval(secs => amount);

-- What is left of a date range.
CREATE FUNCTION days_left(date_from date, date_to date) RETURNS daterange STABLE
RETURN daterange(date_from, date_to, '[]') * daterange(dutch_today(), NULL);

-- Whether a slot is on a chosen weekday and in the window. A window that starts after it ends
-- means outside those hours.
CREATE FUNCTION suits(starts_at timestamp, time_from time, time_to time, weekdays int[])
RETURNS boolean IMMUTABLE
RETURN CASE WHEN time_from < time_to
            THEN starts_at::time >= time_from AND starts_at::time < time_to
            ELSE starts_at::time >= time_from OR starts_at::time < time_to END
       AND date_part('isodow', starts_at)::int = ANY (weekdays);

-- Slots are numbered as they are first seen, so that a set of them is a few runs of numbers: an
-- int4multirange, with + for union, * for intersection and - for difference. 500 slots that match
-- 20,000 monitors are then 20,000 small rows and not ten million.
CREATE SEQUENCE slot_numbers AS int;

CREATE FUNCTION run_of(number int) RETURNS int4range IMMUTABLE
RETURN int4range(number, number + 1);

-- Most sets hold a single slot, which can be counted without the slower subquery.
CREATE FUNCTION size_of(slots int4multirange) RETURNS int IMMUTABLE
RETURN CASE WHEN upper(slots) - lower(slots) = 1 THEN 1
            ELSE (SELECT coalesce(sum(upper(run) - lower(run)), 0) FROM unnest(slots) run) END;

-- A match's id is a name-based UUID, the same whenever it is worked out.
CREATE FUNCTION match_id(monitor_id uuid, number int) RETURNS uuid STABLE
RETURN overlay(overlay(md5(monitor_id::text || number::text) PLACING '3' FROM 13)
               PLACING '8' FROM 17)::uuid;

-- In the order that they are served.
CREATE TYPE plan AS ENUM ('pro', 'free');

------------------------------------------------------------------------------------------------
-- What the booking sites show

CREATE TABLE site_pauses (
  site text PRIMARY KEY,
  refusals int NOT NULL, -- in a row
  paused_until timestamptz NOT NULL
);

CREATE TABLE feeds (
  id int GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  site text NOT NULL,
  calendar text NOT NULL,
  persons int NOT NULL,
  turn_at timestamptz NOT NULL DEFAULT 'epoch', -- when its last turn was due
  pace interval NOT NULL DEFAULT '0', -- of its fastest watcher then
  check_number int NOT NULL DEFAULT 0,
  unfinished_turn_count int NOT NULL DEFAULT 0, -- turns started since the last one that completed
  server_errors int NOT NULL DEFAULT 0, -- checks in a row that got only 5xx
  resting_until timestamptz NOT NULL DEFAULT 'epoch',
  UNIQUE (calendar, persons)
);

-- How the last read of a feed at a location went.
CREATE TABLE readings (
  feed_id int NOT NULL REFERENCES feeds,
  location_id text NOT NULL,
  check_number int NOT NULL,
  tried_at timestamptz NOT NULL,
  reread_count int NOT NULL, -- consecutive reads that replaced a recent one, for first checks
  read_at timestamptz, -- of the last good read
  failure text,
  failing_since timestamptz,
  serves datemultirange NOT NULL DEFAULT '{}', -- days for which reading again would tell no more
  revision int NOT NULL DEFAULT 0, -- rises whenever the slots change
  hash text,
  slot_count int NOT NULL DEFAULT 0,
  earliest text,
  doubted boolean NOT NULL DEFAULT false, -- suddenly empty, and not believed yet
  PRIMARY KEY (feed_id, location_id)
) WITH (fillfactor = 50);

-- A slot is listed, gone, or neither: the last read did not reach it.
CREATE TABLE slots (
  feed_id int NOT NULL REFERENCES feeds,
  number int NOT NULL, -- the same for every party size
  starts_at timestamp NOT NULL, -- on a Dutch clock
  opened_at timestamptz NOT NULL,
  revision int NOT NULL, -- of the read since which it is listed
  listed boolean NOT NULL DEFAULT true,
  uncovered boolean NOT NULL, -- later than the earliest slot of the read before
  location_id text NOT NULL,
  slot_start text NOT NULL, -- as the API writes it
  gone_at timestamptz,
  PRIMARY KEY (feed_id, location_id, starts_at),
  UNIQUE (number, feed_id)
);
CREATE INDEX slots_listed ON slots (feed_id, location_id, starts_at) WHERE listed;

-- How far each plan has matched. Free shares Pro's reads, and catches up on all that it skipped.
CREATE TABLE cursors (
  feed_id int NOT NULL REFERENCES feeds,
  location_id text NOT NULL,
  plan plan NOT NULL,
  revision int NOT NULL,
  earliest text,
  checked_at timestamptz NOT NULL,
  PRIMARY KEY (feed_id, location_id, plan)
) WITH (fillfactor = 50);

------------------------------------------------------------------------------------------------
-- What people ask for

CREATE TABLE devices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  install_hash bytea NOT NULL UNIQUE,
  push_token text,
  locale text NOT NULL DEFAULT 'en',
  reported_plan plan NOT NULL DEFAULT 'free',
  plan_expires_at timestamptz,
  plan_renews boolean NOT NULL DEFAULT false,
  plan plan NOT NULL DEFAULT 'free', -- the one in force
  pro_until timestamptz NOT NULL DEFAULT '-infinity',
  seen_at timestamptz NOT NULL DEFAULT clock(),
  -- Unique, but a token can be too long for a b-tree.
  EXCLUDE USING hash (push_token WITH =)
);
CREATE INDEX devices_lapsing ON devices (pro_until) WHERE plan = 'pro';

CREATE TABLE monitors (
  id uuid PRIMARY KEY,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  feed_id int NOT NULL REFERENCES feeds,
  service_id text NOT NULL,
  location_ids text[] NOT NULL,
  date_from date NOT NULL,
  date_to date NOT NULL,
  time_from time,
  time_to time,
  weekdays int[] NOT NULL,
  active boolean NOT NULL,
  paused_reason text CHECK (paused_reason = 'pro_ended'),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  last_checked_at timestamptz -- before its present watches
);
CREATE INDEX monitors_of_device ON monitors (device_id);

-- A running monitor at one of its locations, with all that a check needs to know of it. The rows
-- are written anew whenever the monitor or its plan changes.
CREATE TABLE watches (
  monitor_id uuid NOT NULL REFERENCES monitors ON DELETE CASCADE,
  device_id bigint NOT NULL,
  feed_id int NOT NULL,
  plan plan NOT NULL,
  date_from date NOT NULL,
  date_to date NOT NULL,
  time_from time NOT NULL,
  time_to time NOT NULL,
  since timestamptz NOT NULL DEFAULT clock(),
  first_checked_at timestamptz,
  location_id text NOT NULL,
  weekdays int[] NOT NULL,
  PRIMARY KEY (monitor_id, location_id)
);
CREATE INDEX watches_of_feed ON watches (feed_id, plan, location_id, date_from, date_to);
CREATE INDEX watches_new ON watches (feed_id) WHERE first_checked_at IS NULL;
CREATE INDEX watches_expiring ON watches (date_to);

-- The slots found for a monitor. All of them fit its present settings.
CREATE TABLE matches (
  monitor_id uuid PRIMARY KEY REFERENCES monitors ON DELETE CASCADE,
  since timestamptz NOT NULL DEFAULT clock(),
  slots int4multirange NOT NULL
) WITH (fillfactor = 50);

CREATE VIEW checked_watches AS
SELECT watches.*, greatest(first_checked_at, cursors.checked_at) AS checked_at
FROM watches LEFT JOIN cursors USING (feed_id, location_id, plan)
WHERE first_checked_at IS NOT NULL;

CREATE VIEW blind_watches AS
SELECT watches.*, failing_since
FROM watches JOIN readings USING (feed_id, location_id)
WHERE failing_since IS NOT NULL;

------------------------------------------------------------------------------------------------
-- What they are told

CREATE TYPE urgency AS ENUM ('pro', 'free', 'notice');

CREATE TABLE outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  queued_at timestamptz NOT NULL DEFAULT clock(),
  due_at timestamptz NOT NULL DEFAULT clock(), -- 'infinity' while it is deferred
  attempts int NOT NULL DEFAULT 0,
  urgency urgency NOT NULL,
  kind text NOT NULL,
  subject text NOT NULL DEFAULT '', -- a slot's calendar, an expired monitor's id, an outage's site
  slots int4multirange
) WITH (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
CREATE INDEX outbox_order ON outbox (urgency, due_at);
CREATE INDEX outbox_of_device ON outbox (device_id);
CREATE UNIQUE INDEX outbox_notice ON outbox (device_id, kind, subject) WHERE urgency = 'notice';
CREATE UNIQUE INDEX outbox_deferred ON outbox (device_id, subject) WHERE due_at = 'infinity';

-- Slots that a device knows of. They alert again only if they open anew after quiet_until.
CREATE TABLE alerted (
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  quiet_until timestamptz NOT NULL,
  pushed boolean NOT NULL,
  slots int4multirange NOT NULL
);
CREATE INDEX alerted_of_device ON alerted (device_id, upper(slots), quiet_until);

CREATE TABLE outage_notices (
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  site text NOT NULL,
  noticed_at timestamptz NOT NULL DEFAULT clock(),
  PRIMARY KEY (device_id, site)
);
