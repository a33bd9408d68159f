-- What the stores are told instead of the user's id, which other members of a group can see.
ALTER TABLE profiles ADD COLUMN purchase_hint uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- Rows are kept for good: a revoked one is what stops an old proof from unlocking again.
CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple: the environment and the original transaction id. Google: the purchase token.
  store_key text NOT NULL,
  user_id uuid REFERENCES profiles ON DELETE SET NULL,
  transaction_id text,
  is_test boolean NOT NULL,
  purchased_at timestamptz,
  revoked_at timestamptz,
  stated_at timestamptz NOT NULL,
  -- Set while Google still waits for an acknowledgement.
  acknowledge_at timestamptz,
  acknowledge_tries integer NOT NULL DEFAULT 0,
  PRIMARY KEY (store, store_key)
);
CREATE INDEX purchases_by_user ON purchases (user_id);
CREATE INDEX purchases_to_acknowledge ON purchases (acknowledge_at) WHERE acknowledge_at IS NOT NULL;

CREATE TABLE purchase_sweeps (
  history text PRIMARY KEY,
  swept_until timestamptz NOT NULL
);
