-- +goose Up
CREATE TABLE purchases (
    id_hash       text PRIMARY KEY,
    expires_at    timestamptz NOT NULL,
    -- When the store asserted expires_at. A receipt signed earlier cannot overwrite it.
    signed_at     timestamptz NOT NULL,
    -- request_count is the number of insight requests on the UTC date usage_date.
    usage_date    date,
    request_count integer NOT NULL DEFAULT 0 CHECK (request_count >= 0)
);

CREATE INDEX purchases_expires_at_idx ON purchases (expires_at);

CREATE TABLE devices (
    id               text PRIMARY KEY,
    -- The expiry of the device's token.
    expires_at       timestamptz NOT NULL,
    purchase_id_hash text REFERENCES purchases (id_hash),
    usage_date       date,
    request_count    integer NOT NULL DEFAULT 0 CHECK (request_count >= 0)
);

CREATE INDEX devices_expires_at_idx ON devices (expires_at);
CREATE INDEX devices_purchase_id_hash_idx ON devices (purchase_id_hash);

-- +goose Down
DROP TABLE devices;
DROP TABLE purchases;
