-- Up Migration

-- The keys with which a company's desk system calls /desk.
CREATE TABLE company_keys (
  company_id uuid NOT NULL REFERENCES companies,
  id text NOT NULL,
  label text,
  key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz,
  revoked_at timestamptz,
  PRIMARY KEY (company_id, id)
);
