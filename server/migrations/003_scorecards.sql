-- Rises with each change to the account's scorecards, so that a device can ask for what is new.
ALTER TABLE profiles ADD COLUMN scorecard_revision bigint NOT NULL DEFAULT 0;

-- Devices choose the ids, so an id means something only within its account.
-- Times are milliseconds since 1970, as devices send them.
CREATE TABLE scorecards (
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  show_id uuid NOT NULL REFERENCES shows,
  title text,
  created_at bigint NOT NULL,
  updated_at bigint NOT NULL,
  -- The device's own time for the edit. It is later than updated_at if its clock runs fast.
  claimed_at bigint NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, revision)
);
CREATE INDEX scorecards_by_show ON scorecards (show_id);

CREATE TABLE scores (
  owner_id uuid NOT NULL,
  scorecard_id uuid NOT NULL,
  entry_id uuid NOT NULL REFERENCES entries,
  value smallint CHECK (value BETWEEN 1 AND 12),
  note text NOT NULL,
  PRIMARY KEY (owner_id, scorecard_id, entry_id),
  FOREIGN KEY (owner_id, scorecard_id) REFERENCES scorecards ON DELETE CASCADE
);
CREATE INDEX scores_by_entry ON scores (entry_id);

-- Kept for as long as the account, because a device can be offline for any length of time.
CREATE TABLE deleted_scorecards (
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, revision)
);
