-- Up Migration

-- Straight-line distance between points on the unit sphere orders them as distance on the ground
-- does, and a GiST index on cube can find the nearest ones.
CREATE FUNCTION to_unit_sphere(latitude double precision, longitude double precision)
RETURNS cube LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[cosd(latitude) * cosd(longitude), cosd(latitude) * sind(longitude), sind(latitude)]);

-- An unlisted venue is one that the creator of a game or tournament typed in, or one that its
-- owner removed. Games, tournaments and past bookings still name it.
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
  position cube GENERATED ALWAYS AS (to_unit_sphere(latitude, longitude)) STORED,
  photo_id uuid REFERENCES images ON DELETE SET NULL,
  hours jsonb NOT NULL DEFAULT '[]',
  -- The lowest hourly price within opening hours, stored so that lists need not resolve the rules.
  price_from_paise integer,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON venues (owner_id, name, id);
CREATE INDEX ON venues (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX ON venues USING gist (position) WHERE status = 'published';
CREATE INDEX ON venues (city, state, name, id) WHERE status = 'published';

CREATE TABLE courts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid NOT NULL REFERENCES venues,
  position integer NOT NULL,
  name text NOT NULL,
  surface text NOT NULL CHECK (surface IN ('wood', 'synthetic', 'concrete')),
  active boolean NOT NULL DEFAULT true,
  UNIQUE (venue_id, position)
);

CREATE TABLE price_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid NOT NULL REFERENCES venues,
  position integer NOT NULL,
  weekdays integer[] NOT NULL,
  from_time time NOT NULL,
  to_time time NOT NULL,
  price_paise_per_hour integer NOT NULL CHECK (price_paise_per_hour >= 0),
  priority integer NOT NULL,
  UNIQUE (venue_id, position)
);
