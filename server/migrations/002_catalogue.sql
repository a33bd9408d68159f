-- One row for each import that changed something. Its time, in milliseconds, names that version
-- of the catalogue and is stamped as `changed_at` on every row that the import wrote or removed.
CREATE TABLE catalogue_versions (
  changed_at bigint PRIMARY KEY
);

CREATE TABLE catalogue_removals (
  table_name text NOT NULL,
  id text NOT NULL,
  changed_at bigint NOT NULL,
  PRIMARY KEY (table_name, id)
);

CREATE TABLE nations (
  code text PRIMARY KEY CHECK (code ~ '^[A-Z]{2}$'),
  names jsonb NOT NULL,
  changed_at bigint NOT NULL
);

CREATE TABLE contests (
  id uuid PRIMARY KEY,
  year integer NOT NULL UNIQUE,
  host_city text NOT NULL,
  host_country_code text NOT NULL REFERENCES nations,
  venue text NOT NULL,
  cancelled boolean NOT NULL,
  photo jsonb,
  changed_at bigint NOT NULL
);

CREATE TABLE shows (
  id uuid PRIMARY KEY,
  year integer NOT NULL REFERENCES contests (year),
  kind text NOT NULL CHECK (kind IN ('semi1', 'semi2', 'final')),
  date date NOT NULL,
  changed_at bigint NOT NULL,
  UNIQUE (year, kind)
);

CREATE TABLE artists (
  id uuid PRIMARY KEY,
  -- The English Wikipedia title, where a pack gave one.
  key text,
  name text NOT NULL,
  musicbrainz_id uuid,
  photo jsonb,
  changed_at bigint NOT NULL
);

CREATE TABLE entries (
  id uuid PRIMARY KEY,
  show_id uuid NOT NULL REFERENCES shows,
  year integer NOT NULL,
  nation_code text NOT NULL REFERENCES nations,
  song_number integer NOT NULL,
  artist_id uuid NOT NULL REFERENCES artists,
  artist_name text NOT NULL,
  song text NOT NULL,
  running_order integer,
  place integer,
  points integer,
  status text NOT NULL CHECK (status IN ('competing', 'disqualified', 'withdrawn')),
  changed_at bigint NOT NULL,
  UNIQUE (show_id, nation_code, song_number)
);
CREATE INDEX entries_by_artist ON entries (artist_id);

CREATE TABLE videos (
  id uuid PRIMARY KEY,
  year integer NOT NULL REFERENCES contests (year),
  nation_code text NOT NULL REFERENCES nations,
  song_number integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('performance', 'music', 'preselection')),
  show text CHECK (show IN ('semi1', 'semi2', 'final')),
  provider_video_id text NOT NULL CHECK (provider_video_id ~ '^[A-Za-z0-9_-]{11}$'),
  title text,
  changed_at bigint NOT NULL
);

CREATE TABLE fan_clubs (
  id uuid PRIMARY KEY,
  nation_code text NOT NULL REFERENCES nations,
  name text NOT NULL,
  url text,
  changed_at bigint NOT NULL
);
