-- Up Migration

-- rate-limiter-flexible requires these columns, in this order. UNLOGGED keeps the rows out of the
-- write-ahead log and its archives; a crash resets at most one minute of counts.
CREATE UNLOGGED TABLE rate_limit_counters (
  key text PRIMARY KEY, -- HMAC of the client address
  points integer NOT NULL, -- requests in the current window
  expire bigint NOT NULL -- end of the window, in epoch milliseconds
);

-- Down Migration

DROP TABLE rate_limit_counters;
