-- Up Migration

-- The words of `content`, in lower case and without Latin accents or ASCII punctuation.
CREATE FUNCTION split_search_words(content text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(regexp_split_to_array(
  lower(regexp_replace(normalize(content, NFD), '[\u0300-\u036f''’]', '', 'g')),
  '[\u0001-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u00bf\u2010-\u2027]+'), '');

ALTER TABLE venues ADD COLUMN search_words tsvector GENERATED ALWAYS AS (
  array_to_tsvector(split_search_words(name || ' ' || area || ' ' || city))) STORED;
CREATE INDEX ON venues USING gin (search_words) WITH (fastupdate = off) WHERE status <> 'draft';
CREATE INDEX ON venues (city, state, lower(area)) WHERE status <> 'draft';

-- Every city (with an empty area) and every area that a venue has named.
CREATE TABLE search_places (
  city text NOT NULL,
  state text NOT NULL,
  area text NOT NULL,
  search_words tsvector GENERATED ALWAYS AS (
    array_to_tsvector(split_search_words(area || ' ' || city))) STORED
);
CREATE UNIQUE INDEX ON search_places (city, state, lower(area));
CREATE INDEX ON search_places USING gin (search_words) WITH (fastupdate = off);

-- Every word that a venue has used. Misspellings are looked up here, since it grows far more
-- slowly than venues does.
CREATE TABLE search_vocabulary (word text PRIMARY KEY);
CREATE INDEX ON search_vocabulary USING gin (word gin_trgm_ops) WITH (fastupdate = off);

-- Rows are inserted in sorted order, so that concurrent transactions cannot deadlock.
CREATE FUNCTION index_venue_for_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_places (city, state, area)
  VALUES (NEW.city, NEW.state, ''), (NEW.city, NEW.state, NEW.area) ON CONFLICT DO NOTHING;
  INSERT INTO search_vocabulary
  SELECT unnest(tsvector_to_array(NEW.search_words)) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER index_for_search AFTER INSERT OR UPDATE OF name, area, city, state, status ON venues
FOR EACH ROW WHEN (NEW.status <> 'draft') EXECUTE FUNCTION index_venue_for_search();
