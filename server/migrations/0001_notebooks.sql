-- Up Migration

CREATE TABLE notebooks (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    secret_hash bytea NOT NULL UNIQUE,
    -- Moved under this row's lock, so that a notebook's revisions commit in order. A sequence's would not.
    revision bigint NOT NULL DEFAULT 0,
    bytes bigint NOT NULL DEFAULT 0,
    records integer NOT NULL DEFAULT 0
);

CREATE TABLE devices (
    token_hash bytea PRIMARY KEY,
    notebook_id bigint NOT NULL REFERENCES notebooks ON DELETE CASCADE,
    -- The highest revision that this device has been told. One that has heard more has outlived a restore.
    told bigint NOT NULL DEFAULT 0
);
CREATE INDEX devices_by_notebook ON devices (notebook_id);

CREATE TABLE records (
    notebook_id bigint NOT NULL REFERENCES notebooks ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    deleted boolean NOT NULL,
    payload text NOT NULL,
    PRIMARY KEY (notebook_id, id)
);
-- Ciphertext doesn't compress.
ALTER TABLE records ALTER payload SET STORAGE EXTERNAL;
-- Partial, so that on stale statistics the planner can't take it for a look-up by id.
CREATE INDEX records_by_revision ON records (notebook_id, revision) WHERE revision > 0;

-- The functions raise BL401, BL410 and BL507 for the HTTP statuses of those numbers.

CREATE FUNCTION find_device(token bytea, seen bigint) RETURNS devices LANGUAGE plpgsql AS $$
DECLARE
    device devices;
BEGIN
    SELECT * INTO device FROM devices WHERE token_hash = token;
    IF NOT FOUND THEN RAISE SQLSTATE 'BL401'; END IF;
    IF seen > device.told THEN RAISE SQLSTATE 'BL410'; END IF;
    RETURN device;
END $$;

-- A row for each record of the page, then a closing row with no id.
CREATE FUNCTION pull_page(token bytea, seen bigint, since bigint, most_records integer, most_bytes integer)
RETURNS TABLE (id uuid, revision bigint, deleted boolean, payload text, more boolean, notebook bigint)
LANGUAGE plpgsql AS $$
DECLARE
    device devices := find_device(token, greatest(seen, since));
    found_record record;
    taken integer := 0;
    taken_bytes integer := 0;
    reached bigint := since;
    is_cut boolean := false;
BEGIN
    FOR found_record IN
        SELECT r.id, r.revision, r.deleted, r.payload FROM records r
        WHERE r.notebook_id = device.notebook_id AND r.revision > since AND r.revision > 0
        ORDER BY r.revision LIMIT most_records + 1
    LOOP
        -- octet_length reads a stored payload's header, not the payload.
        taken_bytes := taken_bytes + octet_length(found_record.payload);
        is_cut := taken = most_records OR (taken > 0 AND taken_bytes > most_bytes);
        EXIT WHEN is_cut;
        id := found_record.id;
        revision := found_record.revision;
        deleted := found_record.deleted;
        payload := found_record.payload;
        RETURN NEXT;
        taken := taken + 1;
        reached := revision;
    END LOOP;
    IF reached > device.told THEN
        UPDATE devices SET told = reached WHERE token_hash = token AND told < reached;
    END IF;
    RETURN QUERY SELECT NULL::uuid, reached, NULL::boolean, NULL::text, is_cut, device.notebook_id;
END $$;

-- Checks and writes a batch under the notebook's lock. `revisions` has a null for each conflict, and `sizes` the
-- size of the record that each change met. `payloads` is joined by commas, which base64 never holds.
CREATE FUNCTION push_changes(
    token bytea, seen bigint, ids uuid[], bases bigint[], deletes boolean[], payloads text,
    most_bytes bigint, most_records integer,
    OUT notebook bigint, OUT revisions bigint[], OUT sizes integer[], OUT wrote boolean
) LANGUAGE plpgsql AS $$
DECLARE
    device devices := find_device(token, seen);
    book notebooks;
    change record;
    stored record;
    growth integer;
    refused uuid[];
    outcome bigint;
    highest bigint := 0;
BEGIN
    SELECT * INTO book FROM notebooks WHERE id = device.notebook_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN RAISE SQLSTATE 'BL401'; END IF;
    notebook := book.id;
    wrote := false;
    FOR change IN
        SELECT * FROM unnest(ids, bases, deletes, string_to_array(payloads COLLATE "C", ',')) AS c (id, base, deleted, payload)
    LOOP
        SELECT r.revision, octet_length(r.payload) AS size, r.deleted = change.deleted AND r.payload = change.payload AS is_repeat
        INTO stored FROM records r WHERE r.notebook_id = book.id AND r.id = change.id;
        growth := octet_length(change.payload) - coalesce(stored.size, 0);
        outcome := NULL;
        IF stored.is_repeat AND change.base < stored.revision THEN
            outcome := stored.revision;
        ELSIF change.base <> coalesce(stored.revision, 0) THEN
            NULL;
        ELSIF (NOT FOUND AND book.records >= most_records)
            OR (growth > 0 AND book.bytes + growth > most_bytes AND NOT (FOUND AND change.deleted AND octet_length(change.payload) <= 65536))
        THEN
            refused := array_append(refused, change.id);
        ELSE
            book.revision := book.revision + 1;
            book.bytes := book.bytes + growth;
            outcome := book.revision;
            wrote := true;
            IF FOUND THEN
                UPDATE records r SET revision = outcome, deleted = change.deleted, payload = change.payload
                WHERE r.notebook_id = book.id AND r.id = change.id;
            ELSE
                book.records := book.records + 1;
                INSERT INTO records VALUES (book.id, change.id, outcome, change.deleted, change.payload);
            END IF;
        END IF;
        revisions := array_append(revisions, outcome);
        sizes := array_append(sizes, coalesce(stored.size, 0));
        highest := greatest(highest, outcome);
    END LOOP;
    IF refused IS NOT NULL THEN RAISE SQLSTATE 'BL507' USING DETAIL = array_to_string(refused, ','); END IF;
    IF wrote THEN
        UPDATE notebooks SET revision = book.revision, bytes = book.bytes, records = book.records WHERE id = book.id;
    END IF;
    UPDATE devices SET told = highest WHERE token_hash = token AND told < highest;
END $$;

-- The records that a push met. They count as told.
CREATE FUNCTION tell_records(token bytea, ids uuid[]) RETURNS SETOF records LANGUAGE plpgsql AS $$
DECLARE
    device devices := find_device(token, 0);
    found_record records;
    highest bigint := 0;
BEGIN
    FOR found_record IN SELECT * FROM records r WHERE r.notebook_id = device.notebook_id AND r.id = ANY (ids) LOOP
        highest := greatest(highest, found_record.revision);
        RETURN NEXT found_record;
    END LOOP;
    UPDATE devices SET told = highest WHERE token_hash = token AND told < highest;
END $$;
