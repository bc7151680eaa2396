-- Rows as release 1.0.0 stored them. Never edit this file: every later release must read them.
insert into users (uid, email, handle, display_name)
values ('11111111-1111-4111-8111-111111111111', 'ada@reelbout.test', 'ada', 'Ada');

-- token_hash is the base64url SHA-256 of 'released-token'.
insert into sessions (token_hash, uid, expires_at)
values ('UzrszLS2t8o-I-VrbL6pJJXtHqWz4i3QGZPzyX9l3ec', '11111111-1111-4111-8111-111111111111', now() + interval '30 days');

insert into sync_counters (uid, last_change)
values ('11111111-1111-4111-8111-111111111111', 2);

insert into votes (uid, change, id, created_at, left_id, right_id, result, context)
values (
  '11111111-1111-4111-8111-111111111111', 1, '22222222-2222-4222-8222-222222222222',
  '2027-01-01T00:00:00Z', 'movie:603', 'movie:949', 'left', 'Both 1990s films'
);

insert into marks (uid, change, updated_at, title_id, status, title)
values (
  '11111111-1111-4111-8111-111111111111', 2, 1798761600000, 'movie:603', 'seen',
  '{"id": "movie:603", "type": "film", "name": "The Matrix", "year": 1999, "posterPath": null,
    "genres": [28], "popularity": 85.2, "cachedAt": "2027-01-01T00:00:00.000Z"}'
);
