-- Up Migration
CREATE TABLE games (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users,
  venue_id uuid NOT NULL REFERENCES venues,
  starts_at timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  level text NOT NULL CHECK (level IN ('Beginner', 'Intermediate', 'Advanced', 'Open', 'Elite')),
  cost_per_player_paise integer NOT NULL CHECK (cost_per_player_paise >= 0),
  slots integer NOT NULL CHECK (slots BETWEEN 2 AND 24),
  player_count integer NOT NULL DEFAULT 0 CHECK (player_count BETWEEN 0 AND slots),
  notes text NOT NULL DEFAULT '',
  -- Reads compare starts_at with the clock. A job stores 'done' only to keep the indexes small.
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'done', 'cancelled')),
  created_at timestamptz NOT NULL,
  -- Copied from the venue by the triggers below, so that one index serves each list.
  position cube,
  city text NOT NULL,
  state text NOT NULL,
  area text NOT NULL
);
CREATE INDEX ON games (host_id);
CREATE INDEX ON games (venue_id, starts_at);
CREATE INDEX ON games (starts_at, id) WHERE status = 'scheduled';
CREATE INDEX ON games (city, starts_at, id) WHERE status = 'scheduled';
CREATE INDEX ON games (city, lower(area), starts_at, id) WHERE status = 'scheduled';
CREATE INDEX ON games USING gist (position, starts_at) WHERE status = 'scheduled';

CREATE FUNCTION copy_venue_location() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT position, city, state, area INTO NEW.position, NEW.city, NEW.state, NEW.area
  FROM venues WHERE id = NEW.venue_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_venue_location BEFORE INSERT OR UPDATE OF venue_id ON games
FOR EACH ROW EXECUTE FUNCTION copy_venue_location();

CREATE FUNCTION update_game_locations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE games SET position = NEW.position, city = NEW.city, state = NEW.state, area = NEW.area
  WHERE venue_id = NEW.id AND status = 'scheduled';
  RETURN NULL;
END $$;
CREATE TRIGGER update_game_locations AFTER UPDATE OF latitude, longitude, city, state, area ON venues
FOR EACH ROW EXECUTE FUNCTION update_game_locations();

CREATE TABLE game_players (
  game_id uuid NOT NULL REFERENCES games,
  user_id uuid NOT NULL REFERENCES users,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (game_id, user_id) INCLUDE (join_order)
);
CREATE INDEX ON game_players (user_id, game_id);
