-- Up Migration
CREATE TABLE entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments,
  category_id uuid NOT NULL REFERENCES categories,
  number integer NOT NULL,
  status text NOT NULL
    CHECK (status IN ('pending', 'submitted', 'approved', 'rejected', 'withdrawn')),
  source text NOT NULL CHECK (source IN ('app', 'desk')),
  fee_paise integer NOT NULL,
  screenshot_id uuid REFERENCES images ON DELETE SET NULL,
  txn_ref text,
  reject_reason text,
  -- Null until the organiser confirms the payment.
  payment_method text CHECK (payment_method IN ('upi', 'cash')),
  refund_outcome text CHECK (refund_outcome IN ('refunded', 'declined')),
  -- Entry ids are public, so the QR pass holds a separate value.
  pass_code uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  checked_in boolean NOT NULL DEFAULT false,
  no_show boolean NOT NULL DEFAULT false,
  is_drawn boolean NOT NULL DEFAULT false,
  seed integer,
  created_at timestamptz NOT NULL,
  -- Null while no payment is claimed: before the first screenshot, and after a rejection.
  submitted_at timestamptz,
  UNIQUE (tournament_id, number),
  CHECK (NOT (checked_in AND no_show))
);
CREATE INDEX ON entries (category_id, status) INCLUDE (is_drawn);
CREATE INDEX ON entries (screenshot_id) WHERE screenshot_id IS NOT NULL;
CREATE INDEX ON entries (txn_ref) WHERE txn_ref IS NOT NULL;
CREATE INDEX ON images (content_hash);

-- A player without an account, reusable across the categories of one tournament.
CREATE TABLE placeholders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments,
  name text NOT NULL
);
CREATE INDEX ON placeholders (tournament_id);

-- A row with a user that is not accepted is an invitation.
CREATE TABLE entry_players (
  entry_id uuid NOT NULL REFERENCES entries,
  position integer NOT NULL CHECK (position IN (0, 1)),
  category_id uuid NOT NULL REFERENCES categories,
  user_id uuid REFERENCES users,
  placeholder_id uuid REFERENCES placeholders,
  is_accepted boolean NOT NULL,
  -- False once the entry is withdrawn.
  is_active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (entry_id, position),
  CHECK (user_id IS NOT NULL OR (placeholder_id IS NOT NULL AND NOT is_accepted))
);
CREATE UNIQUE INDEX entry_players_user_key ON entry_players (category_id, user_id) WHERE is_active;
CREATE UNIQUE INDEX entry_players_placeholder_key ON entry_players (category_id, placeholder_id)
  WHERE is_active;
CREATE INDEX ON entry_players (user_id);
CREATE INDEX ON entry_players (placeholder_id) WHERE placeholder_id IS NOT NULL;
