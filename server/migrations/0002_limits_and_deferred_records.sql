-- Up Migration

-- Restoring an older dump with pg_restore --clean leaves these functions in place and runs this migration again.
-- So they are created with OR REPLACE, and no signature depends on a table's row type.

-- Returns false if the notebook is new and max_notebooks already exist.
CREATE OR REPLACE FUNCTION create_notebook(secret bytea, max_notebooks bigint) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
    -- Serialises creations across processes, without blocking writes to existing notebooks.
    PERFORM pg_advisory_xact_lock(hashtext('create_notebook'));
    IF EXISTS (SELECT FROM notebooks WHERE secret_hash = secret) THEN RETURN true; END IF;
    IF (SELECT count(*) FROM notebooks) >= max_notebooks THEN RETURN false; END IF;
    INSERT INTO notebooks (secret_hash) VALUES (secret) ON CONFLICT DO NOTHING;
    RETURN true;
END $$;

ALTER TABLE devices ADD COLUMN id bigint GENERATED ALWAYS AS IDENTITY;

-- Returns false if there is no such notebook. Past max_devices the oldest tokens are revoked, which bounds the table;
-- a device that still uses one gets a 401 and takes a new token.
CREATE OR REPLACE FUNCTION add_device(token bytea, secret bytea, max_devices integer) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
    notebook bigint;
BEGIN
    SELECT id INTO notebook FROM notebooks WHERE secret_hash = secret FOR KEY SHARE;
    IF NOT FOUND THEN RETURN false; END IF;
    INSERT INTO devices (token_hash, notebook_id) VALUES (token, notebook);
    DELETE FROM devices WHERE token_hash IN (
        SELECT token_hash FROM devices WHERE notebook_id = notebook ORDER BY id DESC OFFSET max_devices
    );
    RETURN true;
END $$;

-- A row for each record of the page, then a closing row with no id. A payload over max_inline_bytes is deferred:
-- its row has deferred_bytes instead. pull_page stays for release 1.0 processes during a rolling upgrade.
CREATE OR REPLACE FUNCTION read_page(
    token bytea, seen bigint, since bigint, max_records integer, max_bytes integer, max_inline_bytes integer
) RETURNS TABLE (
    id uuid, revision bigint, deleted boolean, payload text, deferred_bytes integer, more boolean, notebook bigint
) LANGUAGE plpgsql AS $$
DECLARE
    device devices := find_device(token, greatest(seen, since));
    found_record record;
    record_count integer := 0;
    page_bytes integer := 0;
    last_revision bigint := since;
    has_more boolean := false;
BEGIN
    FOR found_record IN
        -- octet_length reads a stored payload's header, not the payload.
        SELECT r.id, r.revision, r.deleted, r.payload, octet_length(r.payload) AS bytes FROM records r
        WHERE r.notebook_id = device.notebook_id AND r.revision > since AND r.revision > 0
        ORDER BY r.revision LIMIT max_records + 1
    LOOP
        IF found_record.bytes > max_inline_bytes THEN
            payload := NULL;
            deferred_bytes := found_record.bytes;
        ELSE
            payload := found_record.payload;
            deferred_bytes := NULL;
            page_bytes := page_bytes + found_record.bytes;
        END IF;
        has_more := record_count = max_records OR (record_count > 0 AND page_bytes > max_bytes);
        EXIT WHEN has_more;
        id := found_record.id;
        revision := found_record.revision;
        deleted := found_record.deleted;
        RETURN NEXT;
        record_count := record_count + 1;
        last_revision := revision;
    END LOOP;
    IF last_revision > device.told THEN
        UPDATE devices SET told = last_revision WHERE token_hash = token AND told < last_revision;
    END IF;
    RETURN QUERY
        SELECT NULL::uuid, last_revision, NULL::boolean, NULL::text, NULL::integer, has_more, device.notebook_id;
END $$;
