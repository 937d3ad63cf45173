-- A typical page is 3 to 4 kB, just above the default of 2 kB. Compressing it and moving it to the
-- TOAST table took most of the time of an insert. Only a row that exceeds a block is toasted now.
ALTER TABLE pages SET (toast_tuple_target = 8160);
