-- Up Migration

-- A typed venue can be found only while it has an upcoming game. Its words are copied to its
-- scheduled games, so that a search never reads the typed venues of the past.
ALTER TABLE games ADD COLUMN typed_venue_words tsvector;
UPDATE games SET typed_venue_words = search_words FROM venues
WHERE venues.id = venue_id AND venues.status = 'unlisted' AND games.status = 'scheduled';
CREATE INDEX ON games USING gin (typed_venue_words) WITH (fastupdate = off)
  WHERE typed_venue_words IS NOT NULL;
CREATE INDEX games_typed_venue_place_idx ON games (city, state, lower(area))
  WHERE typed_venue_words IS NOT NULL;

DROP INDEX venues_search_words_idx, venues_city_state_lower_idx;
CREATE INDEX ON venues USING gin (search_words) WITH (fastupdate = off) WHERE status = 'published';
CREATE INDEX ON venues (city, state, lower(area)) WHERE status = 'published';

CREATE FUNCTION copy_typed_venue_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT search_words INTO NEW.typed_venue_words
  FROM venues WHERE id = NEW.venue_id AND status = 'unlisted' AND NEW.status = 'scheduled';
  RETURN NEW;
END $$;
CREATE TRIGGER copy_typed_venue_words BEFORE INSERT OR UPDATE OF venue_id, status ON games
FOR EACH ROW EXECUTE FUNCTION copy_typed_venue_words();

CREATE FUNCTION update_typed_venue_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE games SET typed_venue_words = CASE WHEN NEW.status = 'unlisted' THEN NEW.search_words END
  WHERE venue_id = NEW.id AND status = 'scheduled';
  RETURN NULL;
END $$;
CREATE TRIGGER update_typed_venue_words AFTER UPDATE OF name, area, city, status ON venues
FOR EACH ROW WHEN ('unlisted' IN (OLD.status, NEW.status)) EXECUTE FUNCTION update_typed_venue_words();
