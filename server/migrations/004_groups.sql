-- Creating or joining a group accepts the terms.
ALTER TABLE profiles ADD COLUMN terms_accepted_at timestamptz;

-- Every batch of scores rewrites `revision` and `active_at`. With neither in an index and room
-- left on each page, PostgreSQL does that in place.
CREATE TABLE groups (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE,
  show_id uuid NOT NULL REFERENCES shows,
  host_id uuid REFERENCES profiles ON DELETE SET NULL,
  title text,
  hidden_board boolean NOT NULL DEFAULT false,
  locked boolean NOT NULL DEFAULT false,
  on_stage_entry_id uuid REFERENCES entries ON DELETE SET NULL,
  last_seat integer NOT NULL DEFAULT 0,
  -- Rises by exactly one with each change, so that a server can tell when it has missed one.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  active_at timestamptz NOT NULL,
  closed_at timestamptz,
  closed_reason text CHECK (closed_reason IN ('host', 'idle', 'host_deleted')),
  reveal_step smallint NOT NULL DEFAULT 0,
  result_token text UNIQUE,
  CHECK ((closed_at IS NULL) = (closed_reason IS NULL))
) WITH (fillfactor = 70);
CREATE INDEX groups_by_host ON groups (host_id);
CREATE INDEX groups_still_open ON groups (created_at) WHERE closed_at IS NULL;

CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  seat integer NOT NULL,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  display_name text NOT NULL,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, seat),
  UNIQUE (user_id, group_id)
);

-- A score belongs to a seat rather than an account, so in a closed group it can outlive its member.
-- A cleared score keeps its row, to stand against an older edit that arrives late.
CREATE TABLE group_scores (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  seat integer NOT NULL,
  entry_id uuid NOT NULL REFERENCES entries,
  value smallint CHECK (value BETWEEN 1 AND 12),
  -- Milliseconds since 1970, by the device that made the edit.
  updated_at bigint NOT NULL,
  -- The device's time if it was in the future, so that `updated_at` was capped. Otherwise null.
  claimed_at bigint,
  revision integer NOT NULL,
  PRIMARY KEY (group_id, seat, entry_id)
);

CREATE TABLE group_removals (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX group_removals_by_user ON group_removals (user_id);

-- Unlike a score, a count does not keep an import from removing its entry.
CREATE TABLE group_reaction_counts (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  entry_id uuid NOT NULL,
  emoji text COLLATE "C" NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (group_id, entry_id, emoji)
);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- The name and title are kept as they were, since the reported member can change them.
CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reported_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  reason text NOT NULL,
  display_name text NOT NULL,
  group_title text,
  created_at timestamptz NOT NULL,
  UNIQUE (reported_id, reporter_id, group_id, reason)
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
