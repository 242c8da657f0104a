create table photos (
  user_id uuid not null references users on delete cascade,
  capture_id uuid not null,
  index int not null,
  digest text not null,
  has_ink boolean not null,
  used_by_run boolean not null default false,
  created_at timestamptz not null,
  primary key (capture_id, index)
);
create index on photos (user_id);
create index on photos (created_at) where not used_by_run;

create table readings (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  capture_id uuid not null,
  digest text not null,
  high_precision boolean not null,
  status text not null,
  text text not null default '',
  has_figure boolean not null default false,
  version int not null default 1,
  created_at timestamptz not null,
  unique (capture_id, user_id, digest, high_precision)
);
create index on readings (user_id);
create index on readings (created_at) where status = 'pending';

create table explanations (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  serial bigint generated always as identity,
  origin text not null default 'capture',
  parent_explanation_id uuid references explanations on delete set null,
  capture_id uuid,
  image_count int not null default 0,
  figure_indexes int[] not null default '{}',
  typed_text text not null default '',
  ocr_text text not null default '',
  problems jsonb not null default '[]',
  problem_index int,
  mode text not null default 'explain',
  level text not null,
  language text not null,
  high_precision boolean not null default false,
  status text not null,
  step text not null default 'explaining',
  failure_reason text,
  charged_date date,
  charged_allowance text,
  subject text not null default '',
  title text not null default '',
  body_markdown text not null default '',
  answer_markdown text,
  verdict text,
  second_opinion jsonb,
  bookmarked boolean not null default false,
  edit_times jsonb not null default '{}',
  version int not null default 1,
  created_at timestamptz not null
);
create index on explanations (user_id, serial);
create index on explanations (user_id, serial) where bookmarked;
create index on explanations (capture_id, user_id);
create index on explanations (parent_explanation_id) where parent_explanation_id is not null;
create index on explanations (created_at) where status = 'pending';
create index on explanations (created_at) where status = 'cancelled' or failure_reason = 'unreadable';

create table search_entries (
  id uuid primary key references explanations on delete cascade,
  user_id uuid not null,
  serial bigint not null,
  text text not null,
  keys int[] not null
);
-- Every search reads the whole list of pending index entries, so it is kept short (in kB).
create index on search_entries using gin (keys) with (gin_pending_list_limit = 512);

create table follow_ups (
  id uuid primary key,
  user_id uuid not null,
  serial bigint generated always as identity,
  explanation_id uuid not null references explanations on delete cascade,
  question text not null,
  answer_markdown text not null default '',
  status text not null,
  version int not null default 1,
  created_at timestamptz not null
);
create index on follow_ups (explanation_id);
create index on follow_ups (created_at) where status = 'pending';

create table quizzes (
  id uuid primary key references explanations on delete cascade,
  user_id uuid not null,
  status text not null,
  requested boolean not null,
  questions jsonb not null default '[]',
  score int,
  completed_at timestamptz,
  version int not null default 1,
  created_at timestamptz not null
);
create index on quizzes (created_at) where status = 'pending';

create table books (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  serial bigint generated always as identity,
  title text not null,
  exam_date date,
  page_order uuid[] not null default '{}',
  edit_times jsonb not null default '{}',
  created_at timestamptz not null
);
create index on books (user_id, serial);

create table book_pages (
  id uuid primary key,
  user_id uuid not null,
  serial bigint generated always as identity,
  book_id uuid not null references books on delete cascade,
  explanation_id uuid not null references explanations on delete cascade,
  title_snapshot text not null,
  unique (book_id, explanation_id)
);
create index on book_pages (explanation_id);

create table marks (
  id uuid primary key,
  user_id uuid not null,
  explanation_id uuid not null references explanations on delete cascade,
  kind text not null,
  -- ISO 8601 as the phone wrote it, so that every device holds the very same mark.
  at text not null,
  local_date date not null
);
create index on marks (explanation_id);
