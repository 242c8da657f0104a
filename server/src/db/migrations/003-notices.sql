-- A record that phones wait on gets a new version with every update, and its id is announced on commit.
-- As a trigger, this also covers the rows that a cascade updates or deletes.
create function announce_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('notices', old.id::text);
  if tg_op = 'DELETE' then
    return old;
  end if;
  new.version := old.version + 1;
  return new;
end $$;

create trigger announce before update or delete on readings for each row execute function announce_change();
create trigger announce before update or delete on explanations for each row execute function announce_change();
create trigger announce before update or delete on follow_ups for each row execute function announce_change();
create trigger announce before update or delete on quizzes for each row execute function announce_change();
