-- Up Migration

-- Every row carries the company version that last wrote it, and pulls read the
-- `_pull` indexes. Their `version > 0` is always true: it stops the planner from
-- using them for key lookups, which it would for a company with no statistics.
-- For the same reason, other indexes of referenced tables put company_id second.
--
-- A diff is written in one statement. DEFERRABLE constraints are checked when
-- the statement ends, so the order of its rows does not matter.

CREATE DOMAIN quantity AS numeric(15, 3) CHECK (VALUE >= 0);

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  time_zone text NOT NULL,
  version bigint NOT NULL,
  last_version bigint NOT NULL DEFAULT 1,
  last_write_at timestamptz(3) NOT NULL DEFAULT now(),
  posted_movement_id bigint
);
CREATE UNIQUE INDEX companies_name ON companies (lower(name));

-- A restored database reuses version numbers, but never with the same token.
CREATE TABLE company_versions (
  company_id uuid NOT NULL REFERENCES companies,
  version bigint NOT NULL,
  token uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (company_id, version)
);

CREATE TABLE locations (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('shop', 'yard', 'van')),
  active boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX locations_name ON locations (lower(name), company_id);
CREATE INDEX locations_pull ON locations (company_id, version, id) WHERE version > 0;

CREATE TABLE vans (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  reg text NOT NULL,
  location_id uuid NOT NULL CHECK (location_id = id),
  loading_enabled boolean NOT NULL,
  active boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, location_id) REFERENCES locations
);
CREATE UNIQUE INDEX vans_reg ON vans (lower(reg), company_id);
CREATE INDEX vans_pull ON vans (company_id, version, id) WHERE version > 0;

CREATE TABLE users (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  auth_subject text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('engineer', 'stores', 'manager')),
  van_id uuid,
  temporary_van_id uuid,
  temporary_van_date date,
  active boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, van_id) REFERENCES vans,
  FOREIGN KEY (company_id, temporary_van_id) REFERENCES vans
);
CREATE INDEX users_pull ON users (company_id, version, id) WHERE version > 0;

CREATE TABLE items (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  sku text NOT NULL,
  barcode text,
  name text NOT NULL,
  unit text NOT NULL,
  active boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX items_sku ON items (lower(sku), company_id);
CREATE INDEX items_barcode ON items (barcode, company_id) WHERE barcode IS NOT NULL;
CREATE INDEX items_pull ON items (company_id, version, id) WHERE version > 0;

CREATE TABLE item_barcodes (
  company_id uuid NOT NULL,
  barcode text NOT NULL,
  item_id uuid NOT NULL,
  pack_size quantity NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, barcode),
  FOREIGN KEY (company_id, item_id) REFERENCES items
);
CREATE INDEX item_barcodes_pull ON item_barcodes (company_id, version, barcode) WHERE version > 0;

CREATE TABLE stock_levels (
  company_id uuid NOT NULL,
  location_id uuid NOT NULL,
  item_id uuid NOT NULL,
  quantity quantity NOT NULL,
  movement_count integer NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  counted_at timestamptz(3),
  imported_at timestamptz(3),
  version bigint NOT NULL,
  PRIMARY KEY (company_id, location_id, item_id),
  FOREIGN KEY (company_id, location_id) REFERENCES locations,
  FOREIGN KEY (company_id, item_id) REFERENCES items
);
CREATE INDEX stock_levels_pull ON stock_levels (company_id, version, location_id, item_id) WHERE version > 0;

CREATE TABLE movements (
  company_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  location_id uuid NOT NULL,
  item_id uuid NOT NULL,
  sequence integer NOT NULL,
  delta numeric(15, 3) NOT NULL,
  set_to quantity,
  reason text NOT NULL,
  user_id uuid,
  at timestamptz(3) NOT NULL,
  source_id uuid NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  -- sequence is first so that the planner cannot prefer this index to
  -- movements_level, and read a level's whole history for its recent movements.
  UNIQUE (sequence, company_id, location_id, item_id),
  FOREIGN KEY (company_id, location_id, item_id) REFERENCES stock_levels,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX movements_level ON movements (company_id, location_id, item_id, at);
CREATE INDEX movements_item ON movements (company_id, item_id, at);
CREATE INDEX movements_time ON movements (company_id, at);
CREATE INDEX movements_pull ON movements (company_id, version, location_id, item_id, sequence)
  WHERE version > 0 AND reason NOT IN ('import', 'import_balance');

CREATE TABLE van_list_items (
  company_id uuid NOT NULL,
  van_id uuid NOT NULL,
  item_id uuid NOT NULL,
  full_qty quantity NOT NULL,
  added_at timestamptz(3) NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, van_id, item_id),
  FOREIGN KEY (company_id, van_id) REFERENCES vans,
  FOREIGN KEY (company_id, item_id) REFERENCES items
);
CREATE INDEX van_list_items_pull ON van_list_items (company_id, version, van_id, item_id) WHERE version > 0;

CREATE TABLE van_checks (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  van_id uuid NOT NULL,
  date date NOT NULL,
  user_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  lines jsonb NOT NULL,
  short_count integer NOT NULL,
  matched_at timestamptz(3),
  version bigint NOT NULL,
  PRIMARY KEY (company_id, van_id, date),
  UNIQUE (id, company_id),
  FOREIGN KEY (company_id, van_id) REFERENCES vans,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX van_checks_pull ON van_checks (company_id, version, van_id, date) WHERE version > 0;

CREATE TABLE van_events (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  van_id uuid NOT NULL,
  kind text NOT NULL,
  item_id uuid NOT NULL,
  qty quantity NOT NULL,
  job_ref text,
  user_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  from_location_id uuid,
  to_location_id uuid,
  corrects_id uuid,
  previous_qty quantity,
  corrected_qty quantity,
  corrected_job_ref text,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, van_id) REFERENCES vans,
  FOREIGN KEY (company_id, item_id) REFERENCES items,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, from_location_id) REFERENCES locations,
  FOREIGN KEY (company_id, to_location_id) REFERENCES locations,
  FOREIGN KEY (company_id, corrects_id) REFERENCES van_events DEFERRABLE
);
CREATE INDEX van_events_van ON van_events (van_id, company_id, at);
CREATE INDEX van_events_pull ON van_events (company_id, version, id) WHERE version > 0;

CREATE TABLE jobs (
  company_id uuid NOT NULL REFERENCES companies,
  job_key text NOT NULL,
  job_ref text NOT NULL,
  parts jsonb NOT NULL,
  last_used_at timestamptz(3) NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, job_key)
);
CREATE INDEX jobs_time ON jobs (company_id, last_used_at);
CREATE INDEX jobs_pull ON jobs (company_id, version, job_key) WHERE version > 0;

CREATE TABLE reorders (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  van_id uuid NOT NULL,
  item_id uuid NOT NULL,
  qty_needed quantity NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'ordered')),
  created_at timestamptz(3) NOT NULL,
  qty_ordered quantity,
  ordered_at timestamptz(3),
  ordered_by uuid,
  deliveries jsonb NOT NULL,
  settled_at timestamptz(3),
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, van_id) REFERENCES vans,
  FOREIGN KEY (company_id, item_id) REFERENCES items,
  FOREIGN KEY (company_id, ordered_by) REFERENCES users,
  CONSTRAINT reorders_one_open EXCLUDE (company_id WITH =, van_id WITH =, item_id WITH =)
    WHERE (status = 'open') DEFERRABLE
);
CREATE INDEX reorders_van_item ON reorders (van_id, item_id, company_id, settled_at);
CREATE INDEX reorders_pull ON reorders (company_id, version, id) WHERE version > 0;

CREATE TABLE stock_takes (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  location_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'completed')),
  kind text NOT NULL,
  blind boolean NOT NULL,
  started_by uuid NOT NULL,
  started_at timestamptz(3) NOT NULL,
  completed_by uuid,
  completed_at timestamptz(3),
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, location_id) REFERENCES locations,
  FOREIGN KEY (company_id, started_by) REFERENCES users,
  FOREIGN KEY (company_id, completed_by) REFERENCES users
);
CREATE INDEX stock_takes_location ON stock_takes (location_id, company_id, completed_at);
CREATE INDEX stock_takes_pull ON stock_takes (company_id, version, id) WHERE version > 0;

CREATE TABLE count_lines (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  stock_take_id uuid NOT NULL,
  item_id uuid NOT NULL,
  counted quantity NOT NULL,
  expected quantity NOT NULL,
  counted_by uuid NOT NULL,
  counted_at timestamptz(3) NOT NULL,
  counts jsonb NOT NULL,
  outcome text,
  settled_at timestamptz(3),
  version bigint NOT NULL,
  PRIMARY KEY (company_id, stock_take_id, item_id),
  FOREIGN KEY (company_id, stock_take_id) REFERENCES stock_takes,
  FOREIGN KEY (company_id, item_id) REFERENCES items,
  FOREIGN KEY (company_id, counted_by) REFERENCES users
);
CREATE INDEX count_lines_pull ON count_lines (company_id, version, stock_take_id, item_id) WHERE version > 0;

CREATE TABLE tools (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  asset_tag text NOT NULL,
  status text NOT NULL CHECK (status IN ('available', 'out', 'out_of_service')),
  holder_id uuid,
  loan_id uuid,
  fault text,
  attention_note text,
  due_date date,
  active boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, holder_id) REFERENCES users,
  CHECK ((status = 'out') = (holder_id IS NOT NULL))
);
CREATE UNIQUE INDEX tools_asset_tag ON tools (lower(asset_tag), company_id);
CREATE INDEX tools_pull ON tools (company_id, version, id) WHERE version > 0;

CREATE TABLE tool_loans (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  tool_id uuid NOT NULL,
  user_id uuid NOT NULL,
  out_at timestamptz(3) NOT NULL,
  in_at timestamptz(3),
  usable boolean,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, tool_id) REFERENCES tools,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  CONSTRAINT tool_loans_one_open EXCLUDE (company_id WITH =, tool_id WITH =)
    WHERE (in_at IS NULL) DEFERRABLE
);
CREATE INDEX tool_loans_pull ON tool_loans (company_id, version, id) WHERE version > 0;

ALTER TABLE tools ADD FOREIGN KEY (company_id, loan_id) REFERENCES tool_loans DEFERRABLE;

CREATE TABLE tool_events (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  tool_id uuid NOT NULL,
  kind text NOT NULL,
  user_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  note text,
  to_user_id uuid,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, tool_id) REFERENCES tools,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, to_user_id) REFERENCES users
);
CREATE INDEX tool_events_tool ON tool_events (tool_id, company_id, at);
CREATE INDEX tool_events_pull ON tool_events (company_id, version, id) WHERE version > 0;

CREATE TABLE requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  item_id uuid NOT NULL,
  qty quantity NOT NULL,
  needed_by date,
  note text,
  status text NOT NULL CHECK (status IN ('raised', 'approved', 'picked', 'fulfilled', 'rejected')),
  revision integer NOT NULL,
  timeline jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  version bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, item_id) REFERENCES items
);
CREATE INDEX requests_pull ON requests (company_id, version, id) WHERE version > 0;

-- The stored response to each change, by its idempotency key.
CREATE TABLE receipts (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  fingerprint text NOT NULL,
  status integer NOT NULL,
  body jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, user_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX receipts_pull ON receipts (company_id, user_id, version, id) WHERE version > 0;

-- table_name and row_key use the names in the rules' TABLES.
CREATE TABLE tombstones (
  company_id uuid NOT NULL REFERENCES companies,
  id bigint GENERATED ALWAYS AS IDENTITY,
  table_name text NOT NULL,
  row_key jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (company_id, version, id)
);
