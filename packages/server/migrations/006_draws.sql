-- Up Migration
CREATE TABLE pools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  category_id uuid NOT NULL REFERENCES categories,
  name text NOT NULL,
  entry_ids uuid[] NOT NULL
);
CREATE INDEX ON pools (category_id);
