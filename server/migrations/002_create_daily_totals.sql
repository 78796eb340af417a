-- Up Migration

CREATE TABLE daily_totals (
  utc_date date NOT NULL,
  endpoint text NOT NULL,
  request_count bigint NOT NULL CHECK (request_count >= 0),
  failure_count bigint NOT NULL CHECK (failure_count >= 0),
  token_count bigint NOT NULL CHECK (token_count >= 0),
  PRIMARY KEY (utc_date, endpoint)
);

-- Down Migration

DROP TABLE daily_totals;
