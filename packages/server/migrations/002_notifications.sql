-- Up Migration
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  -- The entry, tournament, match, game or booking that the item opens; `kind` says which.
  target_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notifications (user_id, id DESC);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
