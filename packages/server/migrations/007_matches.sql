-- Up Migration
CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments,
  category_id uuid NOT NULL REFERENCES categories,
  round text NOT NULL,
  pool_id uuid REFERENCES pools,
  -- Order of play within a pool, or index from the top within a knockout round.
  "order" integer NOT NULL,
  entry_a uuid REFERENCES entries,
  entry_b uuid REFERENCES entries,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'live', 'pendingConfirm', 'done', 'walkover')),
  scoring jsonb NOT NULL,
  games jsonb NOT NULL DEFAULT '[]',
  winner uuid REFERENCES entries,
  serving_side text CHECK (serving_side IN ('A', 'B')),
  retired_side text CHECK (retired_side IN ('A', 'B')),
  is_corrected boolean NOT NULL DEFAULT false,
  court_id uuid REFERENCES tournament_courts ON DELETE SET NULL,
  staff_id uuid REFERENCES tournament_staff ON DELETE SET NULL,
  called_at timestamptz,
  started_at timestamptz,
  finished_at timestamptz,
  version integer NOT NULL DEFAULT 1
);
CREATE INDEX ON matches (tournament_id);
CREATE INDEX ON matches (category_id);
CREATE INDEX ON matches (pool_id) WHERE pool_id IS NOT NULL;
CREATE INDEX ON matches (entry_a);
CREATE INDEX ON matches (entry_b);
CREATE INDEX ON matches (court_id) WHERE court_id IS NOT NULL;
CREATE INDEX ON matches (staff_id) WHERE staff_id IS NOT NULL;
