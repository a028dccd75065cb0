-- Copied from items, like sort_name, so that the stock list is also searched on this table alone.
ALTER TABLE stock_levels ADD COLUMN search_words text;
UPDATE stock_levels l SET search_words = i.search_words FROM items i WHERE i.facility_id = l.facility_id AND i.id = l.item_id;
ALTER TABLE stock_levels ALTER COLUMN search_words SET NOT NULL;
CREATE INDEX ON stock_levels USING gin (search_words gin_trgm_ops);
