-- Up Migration

-- Copied from the venue by the triggers below, so that one index serves a city's list.
ALTER TABLE tournaments ADD COLUMN venue_city text;
UPDATE tournaments SET venue_city = venues.city FROM venues WHERE venues.id = venue_id;
ALTER TABLE tournaments ALTER COLUMN venue_city SET NOT NULL;
CREATE INDEX ON tournaments (venue_city, start_date, id) WHERE status IN ('open', 'closed', 'live');
CREATE INDEX ON tournaments (venue_city, start_date, id) WHERE status = 'finished';

CREATE FUNCTION copy_venue_city() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT city INTO NEW.venue_city FROM venues WHERE id = NEW.venue_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_venue_city BEFORE INSERT OR UPDATE OF venue_id ON tournaments
FOR EACH ROW EXECUTE FUNCTION copy_venue_city();

CREATE FUNCTION update_tournament_cities() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE tournaments SET venue_city = NEW.city WHERE venue_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER update_tournament_cities AFTER UPDATE OF city ON venues
FOR EACH ROW WHEN (NEW.city <> OLD.city) EXECUTE FUNCTION update_tournament_cities();
