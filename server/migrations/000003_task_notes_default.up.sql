-- Lets an upsert of a task's other columns omit its notes.
ALTER TABLE tasks ALTER notes SET DEFAULT '';
