-- Up Migration
CREATE TABLE draws (
  category_id uuid PRIMARY KEY REFERENCES categories,
  -- Incremented by every edit, and by a result that changes `slots` or `retired_entry_ids`.
  version integer NOT NULL,
  -- Incremented by every edit and result. It versions the standings and the podium.
  results_version integer NOT NULL,
  is_locked boolean NOT NULL,
  -- An entry's lot is a hash of its random id and this value, which each generation replaces.
  lot_salt integer NOT NULL,
  slots jsonb NOT NULL,
  retired_entry_ids uuid[] NOT NULL,
  -- The retirements after which the organiser kept the entry in.
  waived_retirement_match_ids uuid[] NOT NULL
);

CREATE TABLE pools (
  id uuid PRIMARY KEY,
  category_id uuid NOT NULL REFERENCES categories,
  index integer NOT NULL,
  name text NOT NULL,
  entry_ids uuid[] NOT NULL,
  UNIQUE (category_id, index)
);

CREATE TABLE draw_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  category_id uuid NOT NULL REFERENCES categories,
  actor_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  summary text NOT NULL,
  reason text,
  entry_ids uuid[] NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON draw_history (category_id, id DESC);
