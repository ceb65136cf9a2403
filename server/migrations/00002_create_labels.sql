-- +goose Up
CREATE TABLE labels (
    medication_id text PRIMARY KEY,
    name          text NOT NULL,
    updated_at    date NOT NULL,
    source        jsonb,
    warnings      jsonb NOT NULL,
    facts         jsonb
);

-- +goose Down
DROP TABLE labels;
