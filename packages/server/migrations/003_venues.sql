-- Up Migration

-- An unlisted venue is one that the creator of a game or tournament typed in.
CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('unlisted', 'draft', 'published')),
  name text NOT NULL,
  address text NOT NULL,
  area text NOT NULL,
  city text NOT NULL,
  state text NOT NULL,
  latitude double precision CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision CHECK (longitude BETWEEN -180 AND 180),
  photo_id uuid REFERENCES images ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON venues (owner_id);
CREATE INDEX ON venues (photo_id) WHERE photo_id IS NOT NULL;
