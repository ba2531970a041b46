-- Up Migration
CREATE TABLE ranking_awards (
  user_id uuid NOT NULL REFERENCES users,
  category_id uuid NOT NULL REFERENCES categories,
  tournament_id uuid NOT NULL REFERENCES tournaments,
  level text NOT NULL CHECK (level IN ('Advanced', 'Open', 'Elite')),
  finish text NOT NULL
    CHECK (finish IN ('champion', 'final', 'semifinal', 'quarterfinal', 'participation')),
  points integer NOT NULL CHECK (points > 0),
  -- The number of entries that played in the category.
  field_size integer NOT NULL,
  -- The player's city and state at the time; null if they had not set up a profile.
  city text,
  state text,
  awarded_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- Whether the award is in ranking_totals: false while it awaits the player's acceptance, after
  -- they decline, and once it has expired.
  is_counted boolean NOT NULL DEFAULT true,
  -- Never sent to a client. It is the source of ranking_totals.sort_key.
  sort_salt uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (user_id, category_id)
);
CREATE INDEX ON ranking_awards (category_id);
CREATE INDEX ON ranking_awards (expires_at) WHERE is_counted;

-- The next two tables are derived from the counted awards. (level, state, city) names a board:
-- city is lowercase, and empty on a state's board; both are empty on India's.
CREATE TABLE ranking_totals (
  user_id uuid NOT NULL,
  level text NOT NULL,
  state text NOT NULL,
  city text NOT NULL,
  points integer NOT NULL,
  tournament_count integer NOT NULL,
  -- Orders equal points. It reveals nothing about the player, and differs from board to board.
  sort_key uuid NOT NULL,
  PRIMARY KEY (user_id, level, state, city)
);
CREATE INDEX ON ranking_totals (level, state, city, points, sort_key);

-- A rank is a sum over this table, whose size depends on the range of points and not on the
-- number of players.
CREATE TABLE ranking_histogram (
  level text NOT NULL,
  state text NOT NULL,
  city text NOT NULL,
  points integer NOT NULL,
  player_count integer NOT NULL,
  PRIMARY KEY (level, state, city, points)
);
