-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  content bytea NOT NULL,
  thumbnail bytea NOT NULL,
  content_hash bytea NOT NULL
);

-- A deleted account keeps its row, without personal data, so that past results keep a player.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text CONSTRAINT users_username_key UNIQUE CHECK (username = lower(username)),
  passcode_hash text,
  email text CONSTRAINT users_email_key UNIQUE CHECK (email = lower(email)),
  google_subject text UNIQUE,
  name text,
  city text,
  state text,
  level text CHECK (level IN ('Beginner', 'Intermediate', 'Advanced', 'Open', 'Elite')),
  visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('public', 'events', 'private')),
  photo_id uuid REFERENCES images ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON users (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row per address. `code_hash` is null until the first mail has been sent.
CREATE TABLE email_codes (
  email_hash bytea PRIMARY KEY,
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  resend_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (expires_at);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  resource_type text NOT NULL,
  key text NOT NULL,
  resource_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, resource_type, key)
);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
