ALTER TABLE pages RESET (toast_tuple_target);
