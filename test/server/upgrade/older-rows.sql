-- Rows as they were stored after the migration 017-held-again.
insert into parishes (id, name, street, city, region, postal_code, lat, lng, timezone, calendar_region, search_name, search_place)
values ('parish', 'St. Isidore', '4 Furrow Road', 'Springfield', 'IL', '62704', 39.77, -89.68, 'America/Chicago', 'us', 'saint isidore', 'springfield il illinoi');

insert into churches (id, parish_id, name, street, city, region, postal_code, lat, lng)
values ('chapel', 'parish', 'Holy Cross', '9 Mill Street', 'Chatham', 'IL', '62629', 39.67, -89.7);

insert into events (id, parish_id, title, category, local_start, local_end, rrule, updated_at)
values ('mass', 'parish', 'Mass', 'mass', '2027-01-02T09:00', '2027-01-02T10:00', 'FREQ=WEEKLY;BYDAY=SA,SU', now());

insert into occurrence_changes (event_id, original_start, moved_start, moved_end)
values ('mass', '2027-01-09T09:00', '2027-01-07T19:00', '2027-01-07T20:00');

insert into users (id, email, has_signed_in, created_at) values ('ann', 'ann@example.org', true, now());

insert into messages (id, parish_id, title, body, sent_at) values ('snow', 'parish', 'Snow', 'Stay home.', now());
insert into inbox (user_id, message_id, message_number, read_at) values ('ann', 'snow', 1, now());
insert into deliveries (user_id, message_id, channel, batch, state) values ('ann', 'snow', 'email', 0, 'delivered');

insert into images (id, parish_id, width, height, thumbhash, focal_x, focal_y, created_at)
values ('picnic', 'parish', 800, 600, 'hash', 0.5, 0.5, now());

insert into bulletins (id, parish_id, title, blocks, updated_at)
values ('epiphany', 'parish', 'Epiphany', '[{"type": "paragraph", "text": "Welcome."}]', now());
