-- Up Migration

-- Whatever occupies a court: a player's booking, a walk-in, one week of a series, or a block.
CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid NOT NULL REFERENCES venues,
  court_id uuid NOT NULL REFERENCES courts,
  source text NOT NULL CHECK (source IN ('app', 'walkin', 'weekly', 'block')),
  user_id uuid REFERENCES users CHECK ((user_id IS NOT NULL) = (source = 'app')),
  series_id uuid CHECK ((series_id IS NOT NULL) = (source = 'weekly')),
  -- The contact name, or the reason for a block. Null once an account deletion has erased it.
  label text,
  contact_phone text,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  amount_paise integer NOT NULL CHECK (amount_paise >= 0),
  is_paid boolean NOT NULL,
  cancelled_by text CHECK (cancelled_by IN ('player', 'owner')),
  cancel_reason text,
  created_at timestamptz NOT NULL,
  -- The upper bound lets a search for overlaps use the index on starts_at.
  CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'),
  CONSTRAINT bookings_no_overlap
    EXCLUDE USING gist (court_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (cancelled_by IS NULL)
);
CREATE INDEX ON bookings (venue_id, starts_at);
CREATE INDEX ON bookings (user_id, starts_at, id) WHERE user_id IS NOT NULL;
CREATE INDEX ON bookings (series_id) WHERE series_id IS NOT NULL;
