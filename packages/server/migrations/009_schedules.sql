-- Up Migration
CREATE TABLE schedules (
  tournament_id uuid PRIMARY KEY REFERENCES tournaments ON DELETE CASCADE,
  settings jsonb NOT NULL,
  held_match_ids uuid[] NOT NULL,
  -- The organiser's own order, which precedes the automatic one.
  pinned_match_ids uuid[] NOT NULL,
  -- The computed queue and estimates. Stored so that a read costs one row.
  plan jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1
);
