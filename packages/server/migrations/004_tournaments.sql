-- Up Migration
CREATE TABLE tournaments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organiser_id uuid NOT NULL REFERENCES users,
  venue_id uuid NOT NULL REFERENCES venues,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  upi_id text,
  prize_text text NOT NULL,
  prize_paise integer CHECK (prize_paise >= 0),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'open', 'closed', 'live', 'finished', 'cancelled')),
  last_entry_number integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON tournaments (organiser_id, start_date, id);
CREATE INDEX ON tournaments (venue_id);
CREATE INDEX ON tournaments (start_date, id) WHERE status IN ('open', 'closed', 'live');
CREATE INDEX ON tournaments (status, start_date, id);

CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  position integer NOT NULL,
  name text NOT NULL,
  level text NOT NULL CHECK (level IN ('Advanced', 'Open', 'Elite', 'Other')),
  type text NOT NULL CHECK (type IN ('singles', 'doubles')),
  fee_paise integer NOT NULL CHECK (fee_paise >= 0),
  cap integer NOT NULL CHECK (cap >= 2),
  format text NOT NULL CHECK (format IN ('groupsKnockout', 'knockout')),
  pool_size integer NOT NULL,
  tie_break text NOT NULL CHECK (tie_break IN ('standard', 'bwf')),
  round_scoring jsonb NOT NULL
);
CREATE INDEX ON categories (tournament_id, position);

CREATE TABLE tournament_staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- Identifies a scorer whose profile is hidden from the organiser.
  number integer NOT NULL,
  UNIQUE (tournament_id, user_id)
);
CREATE INDEX ON tournament_staff (user_id);

CREATE TABLE tournament_courts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  position integer NOT NULL,
  name text NOT NULL,
  staff_id uuid REFERENCES tournament_staff ON DELETE SET NULL,
  is_closed boolean NOT NULL DEFAULT false,
  UNIQUE (tournament_id, position)
);
CREATE INDEX ON tournament_courts (staff_id) WHERE staff_id IS NOT NULL;
