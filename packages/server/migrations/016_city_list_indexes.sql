-- Up Migration

-- Finds a city's nearest venues without sorting all of them, wherever the player is.
CREATE INDEX ON venues USING gist (city, position) WHERE status = 'published';

CREATE INDEX ON games (city, level, starts_at, id) WHERE status = 'scheduled';
