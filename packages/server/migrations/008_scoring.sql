-- Up Migration
-- The one device that may append to the match's log. Null until the first event or takeover.
ALTER TABLE matches ADD COLUMN scoring_device_id text;

-- Append-only. A draw edit deletes a match only if it has no score.
CREATE TABLE match_events (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  sequence integer NOT NULL CHECK (sequence >= 1),
  event jsonb NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- Null for an organiser's correction.
  device_id text,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (match_id, sequence)
);
