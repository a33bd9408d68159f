CREATE TABLE profiles (
  user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  language text NOT NULL DEFAULT 'en',
  unlocked boolean NOT NULL DEFAULT false,
  banned_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_age ON sessions (last_used_at);

-- A row outlives its code by a day, because the limits on a mailbox are counted from these rows.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hash bytea NOT NULL,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  mailed boolean NOT NULL DEFAULT false,
  wrong_tries integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_by_mailbox ON sign_in_codes (email_hash);

CREATE TABLE jobs (
  name text PRIMARY KEY,
  due_at timestamptz NOT NULL
);
