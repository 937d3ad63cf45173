DROP TABLE rate_limit_events, sign_in_codes, sessions, users;
