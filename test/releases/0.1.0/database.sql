INSERT INTO pgboss.job_common (id, name, priority, data, state, retry_limit, retry_count, retry_delay, retry_backoff, retry_delay_max, expire_seconds, deletion_seconds, singleton_key, singleton_on, group_id, group_tier, start_after, created_on, started_on, completed_on, keep_until, output, dead_letter, policy, heartbeat_on, heartbeat_seconds, blocked, blocking, pending_dependencies, source_name, source_id, source_created_on, source_retry_count, source_output, source_root_id, trace_context, upsert_by_key) VALUES
	('3524e157-959a-4d36-a900-d878d715fda9', 'deliveries', 0, '{"batch": 0, "channel": "push", "attempts": 0, "messageId": "46cf777a-a5ae-47f7-bac8-0aca9e281e00"}', 'completed', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'push', NULL, '2027-01-08 09:23:02.772355+00', '2027-01-08 09:23:02.772355+00', '2027-01-08 09:23:02.828328+00', '2027-01-08 09:23:02.875035+00', '2027-01-22 09:23:02.772355+00', NULL, NULL, 'standard', '2027-01-08 09:23:02.828328+00', 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('84352243-fd5a-4817-bb8a-62495c8e6142', 'deliveries', 0, '{"batch": 0, "channel": "push", "attempts": 0, "messageId": "6f81ffe1-e324-4c35-9c10-bb17630dcd45"}', 'completed', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'push', NULL, '2027-01-08 09:23:02.912347+00', '2027-01-08 09:23:02.912347+00', '2027-01-08 09:23:02.978962+00', '2027-01-08 09:23:03.055494+00', '2027-01-22 09:23:02.912347+00', NULL, NULL, 'standard', '2027-01-08 09:23:02.978962+00', 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('bce9b826-ae38-4d0c-96be-84e469958187', 'deliveries', 0, '{"batch": 0, "channel": "sms", "attempts": 0, "messageId": "6f81ffe1-e324-4c35-9c10-bb17630dcd45"}', 'completed', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'sms', NULL, '2027-01-08 09:23:02.912347+00', '2027-01-08 09:23:02.912347+00', '2027-01-08 09:23:02.980953+00', '2027-01-08 09:23:03.079695+00', '2027-01-22 09:23:02.912347+00', NULL, NULL, 'standard', '2027-01-08 09:23:02.980953+00', 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('4b1907dc-751c-48e6-bd8e-a9d1d00576d7', 'deliveries', 0, '{"batch": 0, "channel": "push", "attempts": 0, "messageId": "49f88805-8415-44be-9a89-3f0077bc0aaf"}', 'completed', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'push', NULL, '2027-01-08 09:23:03.081833+00', '2027-01-08 09:23:03.081833+00', '2027-01-08 09:23:03.132289+00', '2027-01-08 09:23:03.177165+00', '2027-01-22 09:23:03.081833+00', NULL, NULL, 'standard', '2027-01-08 09:23:03.132289+00', 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('0aa30ad2-ee73-480c-8666-c1609ef36fb3', 'deliveries', 0, '{"batch": 0, "channel": "email", "attempts": 0, "messageId": "6f81ffe1-e324-4c35-9c10-bb17630dcd45"}', 'completed', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'email', NULL, '2027-01-08 09:23:02.912347+00', '2027-01-08 09:23:02.912347+00', '2027-01-08 09:23:02.979029+00', '2027-01-08 09:23:03.269829+00', '2027-01-22 09:23:02.912347+00', NULL, NULL, 'standard', '2027-01-08 09:23:02.979029+00', 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('049ef71a-bbf0-40c4-8fa5-403e93cba2d8', 'deliveries', 0, '{"batch": 0, "channel": "push", "attempts": 0, "messageId": "96085b26-8465-4a1f-98cd-a2c51aaf9472"}', 'created', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'push', NULL, '2027-01-08 09:24:46.910916+00', '2027-01-08 09:24:46.910916+00', NULL, NULL, '2027-01-22 09:24:46.910916+00', NULL, NULL, 'standard', NULL, 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('233f4a69-658a-4d9d-a9ac-b0c995053503', 'deliveries', 0, '{"batch": 0, "channel": "email", "attempts": 0, "messageId": "96085b26-8465-4a1f-98cd-a2c51aaf9472"}', 'created', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'email', NULL, '2027-01-08 09:24:46.910916+00', '2027-01-08 09:24:46.910916+00', NULL, NULL, '2027-01-22 09:24:46.910916+00', NULL, NULL, 'standard', NULL, 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('0746a812-ffcc-4bbe-af0a-a5588a6e004d', 'deliveries', 0, '{"batch": 0, "channel": "sms", "attempts": 0, "messageId": "96085b26-8465-4a1f-98cd-a2c51aaf9472"}', 'created', 100, 0, 0, true, 3600, 900, 3600, NULL, NULL, 'sms', NULL, '2027-01-08 09:24:46.910916+00', '2027-01-08 09:24:46.910916+00', NULL, NULL, '2027-01-22 09:24:46.910916+00', NULL, NULL, 'standard', NULL, 10, false, false, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL) ON CONFLICT DO NOTHING;

INSERT INTO public.parishes (id, name, street, city, region, postal_code, lat, lng, timezone, calendar_region, phone, website, giving_url, search_name, search_place, version, staff_edited, closed_at, directory_id, directory_key, times_confirmed_at) VALUES
	('a008e287-a0df-4baa-a1cd-88185c619082', 'St. Ann', '3 Pecan Row', 'Blakely', 'GA', '39823', 31.384, -84.933, 'America/Chicago', 'us', NULL, NULL, NULL, 'saint ann', 'blakely ga georgia', 1, '{}', NULL, '2', 'saint ann|3 pecan row|39823', NULL),
	('0daf7d55-1459-4331-a742-f47b90c9fdbf', 'Holy Family', '1 Elm St', 'Waco', 'TX', '76701', 31.552011, -97.1382, 'America/Chicago', 'us', NULL, NULL, NULL, 'holy family', 'waco tx texa', 1, '{}', NULL, NULL, 'holy family|1 elm st|76701', NULL),
	('51053565-5a36-49d1-8bcd-27f748f526d4', 'St. Odo', '2 Mill Road', 'Decatur', 'IL', '62521', 39.84, -88.95, 'America/Chicago', 'us', NULL, NULL, NULL, 'saint odo', 'decatur il illinoi', 1, '{}', '2027-01-07 15:00:00+00', NULL, 'saint odo|2 mill rd|62521', NULL),
	('ad7e5268-b2f7-4832-bc47-e3702e290235', 'St. Clare', '8 Linden Court', 'Peoria', 'IL', '61602', 40.69, -89.59, 'America/Chicago', 'us', NULL, NULL, NULL, 'saint clare', 'peoria il illinoi', 2, '{name}', NULL, '3', 'saint claire|8 linden court|61602', NULL),
	('7355584e-7c02-4eff-9db4-08af16491ab2', 'St. Brendan', '12 Larkspur Lane', 'Springfield', 'IL', '62704', 39.77, -89.68, 'America/Chicago', 'us', NULL, NULL, NULL, 'saint brendan', 'springfield il illinoi', 1, '{}', NULL, '1', 'saint brendan|12 larkspur ln|62704', '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.users (id, display_name, email, phone, language, is_publisher, has_signed_in, created_at) VALUES
	('c03cadc1-7960-45ad-b13d-d09a847657c9', NULL, 'publisher@example.org', NULL, 'en', true, true, '2027-01-07 15:00:00+00'),
	('894e3ad6-bd56-4132-8ef1-0c81853c4cb5', NULL, 'ana@example.org', NULL, 'en', false, false, '2027-01-07 15:00:00+00'),
	('fea4b28d-e133-409f-b596-bf49b217aa41', NULL, 'deacon@example.org', NULL, 'en', false, false, '2027-01-07 15:00:00+00'),
	('71d6fb80-8862-4661-9e80-f90b161d9dce', 'Lucía Peña', NULL, '+12175550102', 'es', false, true, '2027-01-07 15:00:00+00'),
	('644ace87-a686-4966-91bc-a77d7fefa868', NULL, 'owen@example.org', NULL, 'en', false, false, '2027-01-07 15:00:00+00'),
	('b5e4f1b1-2a65-4a39-9657-ff093102bb5b', NULL, 'ruth@example.org', NULL, 'en', false, false, '2027-01-07 15:00:00+00'),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', 'Mary Byrne', 'mary@example.org', NULL, 'en', false, true, '2027-01-07 15:00:00+00'),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', 'Tom Okafor', 'tom@example.org', '+12175550101', 'en', false, true, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.activity (id, parish_id, author_id, action, subject, person_id, at) OVERRIDING SYSTEM VALUE VALUES
	(1, '51053565-5a36-49d1-8bcd-27f748f526d4', 'c03cadc1-7960-45ad-b13d-d09a847657c9', 'closed the parish', NULL, NULL, '2027-01-07 15:00:00+00'),
	(2, '7355584e-7c02-4eff-9db4-08af16491ab2', 'c03cadc1-7960-45ad-b13d-d09a847657c9', 'appointed the admin', 'mary@example.org', '26e6425c-68c1-4ca3-b00f-0a2396c14217', '2027-01-07 15:00:00+00'),
	(3, 'ad7e5268-b2f7-4832-bc47-e3702e290235', 'c03cadc1-7960-45ad-b13d-d09a847657c9', 'appointed the admin', 'mary@example.org', '26e6425c-68c1-4ca3-b00f-0a2396c14217', '2027-01-07 15:00:00+00'),
	(4, '0daf7d55-1459-4331-a742-f47b90c9fdbf', 'c03cadc1-7960-45ad-b13d-d09a847657c9', 'appointed the admin', 'ana@example.org', '894e3ad6-bd56-4132-8ef1-0c81853c4cb5', '2027-01-07 15:00:00+00'),
	(5, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'appointed the editor', 'deacon@example.org', 'fea4b28d-e133-409f-b596-bf49b217aa41', '2027-01-07 15:00:00+00'),
	(6, 'ad7e5268-b2f7-4832-bc47-e3702e290235', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'changed the parish’s details', NULL, NULL, '2027-01-07 15:00:00+00'),
	(7, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'added the church', 'Holy Cross', NULL, '2027-01-07 15:00:00+00'),
	(8, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'added the event', 'Family Mass', NULL, '2027-01-07 15:00:00+00'),
	(9, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'cancelled the date 2027-01-17 of', 'Family Mass', NULL, '2027-01-07 15:00:00+00'),
	(10, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'changed the later dates of', 'Family Mass', NULL, '2027-01-07 15:00:00+00'),
	(11, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'added the event', 'Family Mass', NULL, '2027-01-07 15:00:00+00'),
	(12, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'added the event', 'Evening Mass', NULL, '2027-01-07 15:00:00+00'),
	(13, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'changed the date 2027-01-07 of', 'Evening Mass', NULL, '2027-01-07 15:00:00+00'),
	(14, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'added the event', 'Misa', NULL, '2027-01-07 15:00:00+00'),
	(15, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'added the event', 'Confession', NULL, '2027-01-07 15:00:00+00'),
	(16, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'cancelled everything on 2027-01-14', NULL, NULL, '2027-01-07 15:00:00+00'),
	(17, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'confirmed the end of', 'Evening Mass', NULL, '2027-01-07 15:00:00+00'),
	(18, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'confirmed the times of', '2027-02-10', NULL, '2027-01-07 15:00:00+00'),
	(19, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'confirmed the parish’s times', NULL, NULL, '2027-01-07 15:00:00+00'),
	(20, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'followed the calendar', 'calendar.invalid', NULL, '2027-01-07 15:00:00+00'),
	(21, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'approved the event', 'Fish Fry', NULL, '2027-01-07 15:00:00+00'),
	(22, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'created the group', 'Choir', NULL, '2027-01-07 15:00:00+00'),
	(23, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'approved a request to join', 'Choir', NULL, '2027-01-07 15:00:00+00'),
	(24, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'approved a request to join', 'Choir', NULL, '2027-01-07 15:00:00+00'),
	(25, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'imported contacts', NULL, NULL, '2027-01-07 15:00:00+00'),
	(26, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'published the bulletin', 'Parish News', NULL, '2027-01-07 15:00:00+00'),
	(27, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'sent the message', 'Snow day', NULL, '2027-01-07 15:00:00+00'),
	(28, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'sent the message', 'Rehearsal', NULL, '2027-01-07 15:00:00+00'),
	(29, '7355584e-7c02-4eff-9db4-08af16491ab2', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'sent the message', 'Boiler mended', NULL, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.images (id, parish_id, width, height, thumbhash, focal_x, focal_y, created_at, last_used_at) VALUES
	('97fff6c7fc43a84e6b922577f6b2daf6', '7355584e-7c02-4eff-9db4-08af16491ab2', 80, 60, 'HsUCBYCHh4iHeIhxh3eIgHh3f3gH', 0.5, 0.3, '2027-01-07 15:00:00+00', '2027-01-07 15:00:00+00'),
	('b64bda798da9b8b666b0cb2678a9bf0c', NULL, 80, 60, 'GxUCBYCHh4h5d4iPd3iHiHiHf3gI', 0.5, 0.3, '2027-01-07 15:00:00+00', '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.artworks (id, kind, title, artist, season, subject, credit, image_id, version) VALUES
	('fc0ad09b-6282-4bec-ab80-9be1466f84a2', 'art', 'The Annunciation', 'Fra Angelico', 'advent', NULL, 'The Annunciation, Fra Angelico. Public domain.', 'b64bda798da9b8b666b0cb2678a9bf0c', 1) ON CONFLICT DO NOTHING;

INSERT INTO public.bible_verses (language, book, chapter, verse, through, separator, text) VALUES
	('en', 'LUK', 4, 14, 14, '

', 'Jesus returned in the power of the Spirit into Galilee, and news about him spread through all the surrounding area.'),
	('en', 'LUK', 4, 15, 15, ' ', 'He taught in their synagogues, being glorified by all.'),
	('en', 'LUK', 4, 16, 16, '

', 'He came to Nazareth, where he had been brought up. He entered, as was his custom, into the synagogue on the Sabbath day, and stood up to read.'),
	('en', 'LUK', 4, 17, 17, ' ', 'The book of the prophet Isaiah was handed to him. He opened the book, and found the place where it was written,'),
	('en', 'LUK', 4, 18, 18, '
', '“The Spirit of the Lord is on me,
because he has anointed me to preach good news to the poor.
He has sent me to heal the broken hearted,
to proclaim release to the captives,
recovering of sight to the blind,
to deliver those who are crushed,'),
	('en', 'LUK', 4, 19, 19, '
', 'and to proclaim the acceptable year of the Lord.”'),
	('en', 'LUK', 4, 20, 20, '

', 'He closed the book, gave it back to the attendant, and sat down. The eyes of all in the synagogue were fastened on him.'),
	('en', 'LUK', 4, 21, 21, ' ', 'He began to tell them, “Today, this Scripture has been fulfilled in your hearing.”'),
	('en', 'LUK', 4, 22, 22, '

', 'All testified about him, and wondered at the gracious words which proceeded out of his mouth, and they said, “Isn’t this Joseph’s son?”') ON CONFLICT DO NOTHING;

INSERT INTO public.bibles (language, fingerprint) VALUES
	('en', 'c770945ae319dde30acae7d69020b6091ee2740eea6b1d2f4ffe243fc295bd25') ON CONFLICT DO NOTHING;

INSERT INTO public.bulletin_lists (parish_id, version) VALUES
	('7355584e-7c02-4eff-9db4-08af16491ab2', 1) ON CONFLICT DO NOTHING;

INSERT INTO public.bulletins (id, number, parish_id, title, edition_date, cover_art_id, blocks, published_at, announced, updated_at, version, created_at) OVERRIDING SYSTEM VALUE VALUES
	('237b5fa2-c1d7-4f23-b827-94b466338602', 1, '7355584e-7c02-4eff-9db4-08af16491ab2', 'Parish News', '2027-01-10', 'fc0ad09b-6282-4bec-ab80-9be1466f84a2', '[{"text": "From the pastor", "type": "heading"}, {"text": "Welcome to our parish.", "type": "paragraph"}, {"text": "Blessed on Sunday", "type": "image", "picture": {"id": "97fff6c7fc43a84e6b922577f6b2daf6", "url": "/v1/images/97fff6c7fc43a84e6b922577f6b2daf6", "width": 80, "focalX": 0.5, "focalY": 0.3, "height": 60, "thumbhash": "HsUCBYCHh4iHeIhxh3eIgHh3f3gH"}, "imageUrl": "/v1/images/97fff6c7fc43a84e6b922577f6b2daf6", "description": "The new bell"}, {"rows": [{"label": "Monday", "value": "9 to 4"}], "type": "schedule", "title": "Office hours"}, {"text": "Leave coats in the hall.", "type": "announcement", "title": "Coat drive"}]', '2027-01-07 15:00:00+00', true, '2027-01-07 15:00:00+00', 2, '2027-01-07 15:00:00+00'),
	('24b9fd41-eb83-4861-9d34-5e8d818dcb81', 2, '7355584e-7c02-4eff-9db4-08af16491ab2', 'Next Week', NULL, NULL, '[{"text": "Half written.", "type": "paragraph"}]', NULL, false, '2027-01-07 15:00:00+00', 1, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.calendar_feeds (id, parish_id, url, name, tried_at, read_at, failure, staff_told) VALUES
	('b185513d-6883-4f03-a088-e2eeecd2701a', '7355584e-7c02-4eff-9db4-08af16491ab2', 'https://calendar.invalid/basic.ics', NULL, '2027-01-07 15:00:00+00', '2027-01-07 15:00:00+00', NULL, false) ON CONFLICT DO NOTHING;

INSERT INTO public.challenges (id, purpose, kind, address, address_hash, asked_by, language, code_hash, link_token_hash, wrong_codes, created_at) VALUES
	('d44f6818-178b-4fd8-a47a-f134ec2e491f', 'sign-in', 'email', NULL, 'L_qJCOFDwIKB5rt7XoMT8ZQsozBKc14br6LncmEEkIo', NULL, 'en', 'ZKElly01wnekSXBHrkUWqtaN-ZUNCfn9DPAGaqlT8pw', 'aefL8OA3IhfUAVDvJDjJZjJVnilyuoWZpJOa_t4odUo', 0, '2027-01-07 15:00:00+00'),
	('72caf19f-c1ec-451b-985b-264013db3c4b', 'sign-in', 'phone', NULL, 'YJxJGLYFOoOIGiL9VcDgmuc2bFqcmcxgE_EN_ZLOOXc', NULL, 'en', 'UzURby3fC2c7rMuKDsTQR13SeR1ZZlUSqweAOD3GeAk', NULL, 0, '2027-01-07 15:00:00+00'),
	('7f5e69fe-ef8b-4a38-bef8-7480f925fb7a', 'sign-in', 'email', NULL, 'RmarTojsn-lgjaD9yBLZDUDHc7H957Udk3VsXFWL-R8', NULL, 'en', 'IjKYMZBfTMFtaICDoCmxSskvStLaYOBaUBPzqRLw9XA', 'vu7GT8RQSBXGRY7xd_lHMK1r3d9WriN7csVcepWSVzM', 0, '2027-01-07 15:00:00+00'),
	('608b5dae-7cec-4b05-99dd-672080e76970', 'add-address', 'email', NULL, 'RmarTojsn-lgjaD9yBLZDUDHc7H957Udk3VsXFWL-R8', '450136fa-e67f-4e05-9319-94003b7dfe6e', 'en', 'vZLbws7BGlmhLL1_Hb2x_-4DB5eoPtEEKVKw4KG9yI0', NULL, 0, '2027-01-07 15:00:00+00'),
	('30711e55-10b2-4c52-ac64-efb85cd04c2f', 'sign-in', 'phone', NULL, '3Ge1x-Od4AZuUnPamNIJjGCbHr7SsBnHsf4tvVHx2Go', NULL, 'en', 'xBBFf3xY2Pra1Zusx13KZXcAJFakiXbdFpTYsipzcfU', NULL, 0, '2027-01-07 15:00:00+00'),
	('c3b30c92-3618-46db-ab50-b81964e9e33b', 'sign-in', 'email', NULL, 'EMTlYJy4VCNCKQB7t6LNjxUzO8638nwc0l4btN_8njo', NULL, 'en', 'h83p84fObCsLyeVSIw0VUZOo7L58u73MR7p3BmCG284', 'lthBcI8PqLO0DkJsqZY2_QFZ3l5GDyXVBmf0kj18Icc', 0, '2027-01-07 15:00:00+00'),
	('3a3e297b-70ae-4e03-beb2-62ea9489ab72', 'sign-in', 'email', NULL, 'L_qJCOFDwIKB5rt7XoMT8ZQsozBKc14br6LncmEEkIo', NULL, 'en', 'aIvRNbIkmXPSpcvQoUgO_xljW6uqU_VjubxPfYYbY-Q', 'nhEZxs9EYg_Qnosq78TrIu__pLVOzDIUIbc4kZZ1Jxo', 0, '2027-01-07 15:00:00+00'),
	('edfc73f2-b8a9-439b-ba89-48331f7c6d00', 'sign-in', 'email', NULL, 'RmarTojsn-lgjaD9yBLZDUDHc7H957Udk3VsXFWL-R8', NULL, 'en', 'GRoMWYgp81c9MnNAtXszSH-CB3YRNV83PYJxgstfpfw', 'A3baq9oME_AFQ8gC1xXqc1i2pvcA68-zGHvBoFPmQy4', 0, '2027-01-07 15:00:00+00'),
	('f87f0703-6dbf-4ddc-bd1d-2253279dd4cc', 'sign-in', 'email', 'deacon@example.org', 'qjbJvDfoGta5mYCuMimdExC_qU56lBECML2_SqPLIpg', NULL, 'en', 'K7J6EbB_T9X3xu6NZWqGefWT0HWnGP0h-jzCyB4PJD0', 'A5mCCDdqAXi-wM0O1E2WhnlEBxlsawERVYv-eEdHAx0', 0, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.churches (id, parish_id, name, street, city, region, postal_code, lat, lng, version) VALUES
	('9231b82b-a22c-4ddd-942c-fc77a0065cd6', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Holy Cross', '4 Furrow Road', 'Chatham', 'IL', '62629', 39.68, -89.7, 1) ON CONFLICT DO NOTHING;

INSERT INTO public.confirmed_days (parish_id, date) VALUES
	('7355584e-7c02-4eff-9db4-08af16491ab2', '2027-02-10') ON CONFLICT DO NOTHING;

INSERT INTO public.events (id, parish_id, title, category, local_start, local_end, rrule, location, notes, language, updated_at, all_day, church_id, version, first_event_id) VALUES
	('9c123598-a321-40dd-b922-167c07ebb1cd', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Family Mass', 'mass', '2027-01-03 09:00:00', '2027-01-03 10:00:00', 'FREQ=WEEKLY;UNTIL=20270123', NULL, NULL, NULL, '2027-01-07 15:00:00+00', false, NULL, 3, NULL),
	('5cb4e0e3-5ad3-429c-9607-e4a1febac4b5', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Family Mass', 'mass', '2027-01-24 10:00:00', '2027-01-24 11:00:00', 'FREQ=WEEKLY', NULL, NULL, NULL, '2027-01-07 15:00:00+00', false, NULL, 1, '9c123598-a321-40dd-b922-167c07ebb1cd'),
	('9d72be23-4894-46fa-8b04-1524d786bc69', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Misa', 'mass', '2027-01-10 12:00:00', '2027-01-10 13:00:00', 'FREQ=MONTHLY;BYDAY=2SU', NULL, NULL, 'es', '2027-01-07 15:00:00+00', false, '9231b82b-a22c-4ddd-942c-fc77a0065cd6', 1, NULL),
	('c2eab0c1-3b8a-4ee1-ba09-6949a8b5d48b', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Evening Mass', 'mass', '2027-01-07 18:00:00', '2027-01-07 19:00:00', 'FREQ=WEEKLY;COUNT=3', NULL, NULL, NULL, '2027-01-07 15:00:00+00', false, NULL, 3, NULL),
	('4ef50887-79bd-4eef-a99b-c7ddec065812', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Confession', 'confession', '2027-01-14 17:00:00', '2027-01-14 17:45:00', NULL, NULL, NULL, NULL, '2027-01-07 15:00:00+00', false, NULL, 2, NULL),
	('4d3727e3-3b4e-4da2-ada4-d49048cbdf73', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Fish Fry', 'event', '2027-01-29 17:00:00', '2027-01-29 19:00:00', NULL, NULL, NULL, NULL, '2027-01-07 15:00:00+00', false, NULL, 1, NULL) ON CONFLICT DO NOTHING;

INSERT INTO public.confirmed_endings (event_id, last_date) VALUES
	('c2eab0c1-3b8a-4ee1-ba09-6949a8b5d48b', '2027-01-21') ON CONFLICT DO NOTHING;

INSERT INTO public.contacts (id, parish_id, user_id, name, email) VALUES
	('153a01ad-cf37-4d09-8145-cbe9c19e39ed', '7355584e-7c02-4eff-9db4-08af16491ab2', 'b5e4f1b1-2a65-4a39-9657-ff093102bb5b', 'Ruth Adler', 'ruth@example.org'),
	('aa486e90-da1c-4aae-92ab-de84b8be7875', '7355584e-7c02-4eff-9db4-08af16491ab2', '644ace87-a686-4966-91bc-a77d7fefa868', 'Owen Hale', 'owen@example.org') ON CONFLICT DO NOTHING;

INSERT INTO public.deleted_addresses (address_hash) VALUES
	('EMTlYJy4VCNCKQB7t6LNjxUzO8638nwc0l4btN_8njo') ON CONFLICT DO NOTHING;

INSERT INTO public.groups (id, parish_id, name, description, by_approval, archived, version) VALUES
	('0ff04132-8720-4ce0-b2fa-6fc349622740', '7355584e-7c02-4eff-9db4-08af16491ab2', 'Choir', 'We sing on Sundays.', true, false, 1) ON CONFLICT DO NOTHING;

INSERT INTO public.messages (id, number, parish_id, group_id, title, body, sent_by, sent_at, bulletin_id) OVERRIDING SYSTEM VALUE VALUES
	('46cf777a-a5ae-47f7-bac8-0aca9e281e00', 1, '7355584e-7c02-4eff-9db4-08af16491ab2', NULL, 'Parish News', '', NULL, '2027-01-07 15:00:00+00', '237b5fa2-c1d7-4f23-b827-94b466338602'),
	('6f81ffe1-e324-4c35-9c10-bb17630dcd45', 2, '7355584e-7c02-4eff-9db4-08af16491ab2', NULL, 'Snow day', 'The office is closed today.', '26e6425c-68c1-4ca3-b00f-0a2396c14217', '2027-01-07 15:00:00+00', NULL),
	('49f88805-8415-44be-9a89-3f0077bc0aaf', 3, '7355584e-7c02-4eff-9db4-08af16491ab2', '0ff04132-8720-4ce0-b2fa-6fc349622740', 'Rehearsal', 'Come at seven.', '26e6425c-68c1-4ca3-b00f-0a2396c14217', '2027-01-07 15:00:00+00', NULL),
	('96085b26-8465-4a1f-98cd-a2c51aaf9472', 4, '7355584e-7c02-4eff-9db4-08af16491ab2', NULL, 'Boiler mended', 'The church is warm again.', '26e6425c-68c1-4ca3-b00f-0a2396c14217', '2027-01-07 15:00:00+00', NULL) ON CONFLICT DO NOTHING;

INSERT INTO public.deliveries (user_id, message_id, channel, batch, state, attempts, reason) VALUES
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '46cf777a-a5ae-47f7-bac8-0aca9e281e00', 'push', 0, 'accepted', 1, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 'push', 0, 'accepted', 1, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 'sms', 0, 'accepted', 1, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '49f88805-8415-44be-9a89-3f0077bc0aaf', 'push', 0, 'accepted', 1, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 'email', 0, 'accepted', 1, NULL),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 'email', 0, 'accepted', 1, NULL),
	('644ace87-a686-4966-91bc-a77d7fefa868', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 'email', 0, 'accepted', 1, NULL),
	('b5e4f1b1-2a65-4a39-9657-ff093102bb5b', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 'email', 0, 'accepted', 1, NULL),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 'push', 0, 'pending', 0, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 'push', 0, 'pending', 0, NULL),
	('b5e4f1b1-2a65-4a39-9657-ff093102bb5b', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 'email', 0, 'pending', 0, NULL),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 'email', 0, 'pending', 0, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 'email', 0, 'pending', 0, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 'sms', 0, 'pending', 0, NULL) ON CONFLICT DO NOTHING;

INSERT INTO public.sessions (token_hash, user_id, expires_at) VALUES
	('DxelSxpzVZrofrOzyhlVEwOqF8yksnJOzSJu3fO4O0A', 'c03cadc1-7960-45ad-b13d-d09a847657c9', '2028-02-11 15:00:00+00'),
	('UrMf4SXakooOdV2ecjiTHbsF2Fwe1RgPidIInQfeN98', '26e6425c-68c1-4ca3-b00f-0a2396c14217', '2028-02-11 15:00:00+00'),
	('ojK2ZwqNjgV--3qHKqq4ktO3-aTS1Q4ggrAIsMKGgns', '450136fa-e67f-4e05-9319-94003b7dfe6e', '2028-02-11 15:00:00+00'),
	('4xQxIfjuXLOy8RWEmD49jf_1Zjacb2HCxl5SxKf8Z2Y', '71d6fb80-8862-4661-9e80-f90b161d9dce', '2028-02-11 15:00:00+00'),
	('Zkbr3iLzSNDIVnXBpqbok-JEAIHA-_CtB-NzauyqgfA', '26e6425c-68c1-4ca3-b00f-0a2396c14217', '2028-02-11 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.devices (token, session_token_hash, user_id, platform, registered_at) VALUES
	('ExponentPushToken[tom]', 'ojK2ZwqNjgV--3qHKqq4ktO3-aTS1Q4ggrAIsMKGgns', '450136fa-e67f-4e05-9319-94003b7dfe6e', 'ios', '2027-01-07 15:00:00+00'),
	('ExponentPushToken[bf488aaf-55fb-4092-9932-7d90692e48e9]', 'Zkbr3iLzSNDIVnXBpqbok-JEAIHA-_CtB-NzauyqgfA', '26e6425c-68c1-4ca3-b00f-0a2396c14217', 'ios', '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.devotionals (date, en, es, photo_id, version) VALUES
	('2027-01-07', '{"theme": "Be Still", "citation": "Ps 46:11", "scripture": "Be still, and know that I am God.", "reflection": "Give God one quiet minute today."}', NULL, NULL, 1) ON CONFLICT DO NOTHING;

INSERT INTO public.directory_progress (done, total) VALUES
	(0, 0) ON CONFLICT DO NOTHING;

INSERT INTO public.favorites (user_id, parish_id, "position", push, email, sms, added_at) VALUES
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '7355584e-7c02-4eff-9db4-08af16491ab2', 0, true, true, false, '2027-01-07 15:00:00+00'),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '7355584e-7c02-4eff-9db4-08af16491ab2', 0, true, true, true, '2027-01-07 15:00:00+00'),
	('71d6fb80-8862-4661-9e80-f90b161d9dce', '7355584e-7c02-4eff-9db4-08af16491ab2', 0, true, true, true, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.folded_accounts (former_id, user_id) VALUES
	('425a4634-bcdc-4cd7-8218-aef05c204cc1', '450136fa-e67f-4e05-9319-94003b7dfe6e') ON CONFLICT DO NOTHING;

INSERT INTO public.grants (user_id, parish_id, role, appointed_email) VALUES
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '7355584e-7c02-4eff-9db4-08af16491ab2', 'admin', 'mary@example.org'),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', 'ad7e5268-b2f7-4832-bc47-e3702e290235', 'admin', 'mary@example.org'),
	('894e3ad6-bd56-4132-8ef1-0c81853c4cb5', '0daf7d55-1459-4331-a742-f47b90c9fdbf', 'admin', 'ana@example.org'),
	('fea4b28d-e133-409f-b596-bf49b217aa41', '7355584e-7c02-4eff-9db4-08af16491ab2', 'editor', 'deacon@example.org') ON CONFLICT DO NOTHING;

INSERT INTO public.image_variants (image_id, width) VALUES
	('97fff6c7fc43a84e6b922577f6b2daf6', 160),
	('b64bda798da9b8b666b0cb2678a9bf0c', 160) ON CONFLICT DO NOTHING;

INSERT INTO public.imported_events (id, parish_id, key, feed_id, event_id, held, source, approved, before_hold) VALUES
	('59cd70b1-9ee8-41b5-9e39-007467ee6d1d', '7355584e-7c02-4eff-9db4-08af16491ab2', '60e04706c43421be4c68a9d8d6d4fb862db92f98727cad15202acac08d530a27', 'b185513d-6883-4f03-a088-e2eeecd2701a', NULL, true, '{"fields": {"end": "2027-01-12T11:00", "notes": null, "rrule": null, "start": "2027-01-12T10:00", "title": "Funeral Mass for John Doyle", "allDay": false, "category": "mass", "churchId": null, "language": null, "location": null}, "changes": []}', false, NULL),
	('a47c67c4-ca68-4d0c-bed8-07042f0133cb', '7355584e-7c02-4eff-9db4-08af16491ab2', 'ff9a0c76596a5d3c658f760c483cc2b927d118bc84c52d8ea2146a0cf2a4c9f6', 'b185513d-6883-4f03-a088-e2eeecd2701a', NULL, true, '{"fields": {"end": "2027-01-13T11:00", "notes": null, "rrule": null, "start": "2027-01-13T10:00", "title": "Marriage prep appointment", "allDay": false, "category": "event", "churchId": null, "language": null, "location": null}, "changes": []}', false, NULL),
	('c7082b64-4691-4269-a071-0d9adf61f2d1', '7355584e-7c02-4eff-9db4-08af16491ab2', 'fa9dbfa92a66ae9d70d513d50c49bd070cdc3c14390fe33ce81b837f0a2a3b6c', 'b185513d-6883-4f03-a088-e2eeecd2701a', '4d3727e3-3b4e-4da2-ada4-d49048cbdf73', false, '{"fields": {"end": "2027-01-29T19:00", "notes": null, "rrule": null, "start": "2027-01-29T17:00", "title": "Fish Fry", "allDay": false, "category": "event", "churchId": null, "language": null, "location": null}, "changes": []}', true, NULL) ON CONFLICT DO NOTHING;

INSERT INTO public.inbox (user_id, message_id, message_number, read_at) VALUES
	('71d6fb80-8862-4661-9e80-f90b161d9dce', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 2, NULL),
	('644ace87-a686-4966-91bc-a77d7fefa868', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 2, NULL),
	('b5e4f1b1-2a65-4a39-9657-ff093102bb5b', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 2, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '49f88805-8415-44be-9a89-3f0077bc0aaf', 3, NULL),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '49f88805-8415-44be-9a89-3f0077bc0aaf', 3, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 2, '2027-01-07 15:00:00+00'),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 2, '2027-01-07 15:00:00+00'),
	('71d6fb80-8862-4661-9e80-f90b161d9dce', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 4, NULL),
	('b5e4f1b1-2a65-4a39-9657-ff093102bb5b', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 4, NULL),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 4, NULL),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '96085b26-8465-4a1f-98cd-a2c51aaf9472', 4, NULL) ON CONFLICT DO NOTHING;

INSERT INTO public.licensed_passages (language, citation, use, text, translation, copyright) VALUES
	('en', 'LUK 5:12-5:16', 'reading', 'Sample words of a licensed Gospel.', 'Test Lectionary', '© Test Press') ON CONFLICT DO NOTHING;

INSERT INTO public.memberships (user_id, group_id, status, push, email, sms, joined_at) VALUES
	('450136fa-e67f-4e05-9319-94003b7dfe6e', '0ff04132-8720-4ce0-b2fa-6fc349622740', 'member', true, false, false, '2027-01-07 15:00:00+00'),
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', '0ff04132-8720-4ce0-b2fa-6fc349622740', 'member', true, false, false, '2027-01-07 15:00:00+00'),
	('71d6fb80-8862-4661-9e80-f90b161d9dce', '0ff04132-8720-4ce0-b2fa-6fc349622740', 'requested', true, false, false, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.occurrence_changes (event_id, original_start, cancelled, moved_start, moved_end, details, cancelled_days, routine, parish_id) VALUES
	('9c123598-a321-40dd-b922-167c07ebb1cd', '2027-01-17 09:00:00', true, NULL, NULL, NULL, '{}', false, '7355584e-7c02-4eff-9db4-08af16491ab2'),
	('c2eab0c1-3b8a-4ee1-ba09-6949a8b5d48b', '2027-01-07 18:00:00', false, '2027-01-07 19:00:00', '2027-01-07 20:00:00', NULL, '{}', false, '7355584e-7c02-4eff-9db4-08af16491ab2'),
	('c2eab0c1-3b8a-4ee1-ba09-6949a8b5d48b', '2027-01-14 18:00:00', true, NULL, NULL, NULL, '{2027-01-14}', false, '7355584e-7c02-4eff-9db4-08af16491ab2'),
	('4ef50887-79bd-4eef-a99b-c7ddec065812', '2027-01-14 17:00:00', true, NULL, NULL, NULL, '{2027-01-14}', false, '7355584e-7c02-4eff-9db4-08af16491ab2') ON CONFLICT DO NOTHING;

INSERT INTO public.opt_outs (user_id, parish_id, reason) VALUES
	('644ace87-a686-4966-91bc-a77d7fefa868', '7355584e-7c02-4eff-9db4-08af16491ab2', 'unsubscribed') ON CONFLICT DO NOTHING;

INSERT INTO public.prayer_edits (id, language, title, text, artwork_id, removed, version) VALUES
	('55714822-894c-4411-b5dd-47d1ee955a5b', 'en', 'For Our Parish', 'Bless this parish, Lord. Amen.', NULL, false, 1) ON CONFLICT DO NOTHING;

INSERT INTO public.push_tickets (id, user_id, message_id, token, sent_at) VALUES
	('9ae2a713-fad9-4281-9657-a25b459041ce', '450136fa-e67f-4e05-9319-94003b7dfe6e', '46cf777a-a5ae-47f7-bac8-0aca9e281e00', 'ExponentPushToken[tom]', '2027-01-07 15:00:00+00'),
	('566dbe31-0637-4104-83a7-64b146bda0af', '450136fa-e67f-4e05-9319-94003b7dfe6e', '6f81ffe1-e324-4c35-9c10-bb17630dcd45', 'ExponentPushToken[tom]', '2027-01-07 15:00:00+00'),
	('9754a47b-5966-4e67-89e6-d081033d2903', '450136fa-e67f-4e05-9319-94003b7dfe6e', '49f88805-8415-44be-9a89-3f0077bc0aaf', 'ExponentPushToken[tom]', '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.search_vocabulary (word) VALUES
	('blakely'),
	('holy'),
	('peoria'),
	('springfield'),
	('waco'),
	('saint'),
	('il'),
	('ann'),
	('tx'),
	('family'),
	('georgia'),
	('illinoi'),
	('texa'),
	('ga'),
	('claire'),
	('brendan'),
	('decatur'),
	('odo'),
	('clare') ON CONFLICT DO NOTHING;

INSERT INTO public.sms_consents (id, user_id, phone, parish_id, group_id, consented, recorded_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '450136fa-e67f-4e05-9319-94003b7dfe6e', '+12175550101', '7355584e-7c02-4eff-9db4-08af16491ab2', NULL, true, '2027-01-07 15:00:00+00'),
	(2, '71d6fb80-8862-4661-9e80-f90b161d9dce', '+12175550102', '7355584e-7c02-4eff-9db4-08af16491ab2', NULL, true, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.starred_prayers (user_id, prayer_id, number, starred_at) OVERRIDING SYSTEM VALUE VALUES
	('26e6425c-68c1-4ca3-b00f-0a2396c14217', 'hail-mary', 1, '2027-01-07 15:00:00+00'),
	('450136fa-e67f-4e05-9319-94003b7dfe6e', 'rosary', 2, '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

INSERT INTO public.stopped_numbers (phone, user_id, stopped_at) VALUES
	('+12175550102', '71d6fb80-8862-4661-9e80-f90b161d9dce', '2027-01-07 15:00:00+00') ON CONFLICT DO NOTHING;

SELECT pg_catalog.setval('public.activity_id_seq', 29, true);

SELECT pg_catalog.setval('public.bulletins_number_seq', 2, true);

SELECT pg_catalog.setval('public.messages_number_seq', 4, true);

SELECT pg_catalog.setval('public.sms_consents_id_seq', 2, true);

SELECT pg_catalog.setval('public.starred_prayers_number_seq', 2, true);
