DROP TABLE media_deletions, applied_mutations, tombstones, sketch_docs, attachments, tasks, pages,
    tabs, database_epoch;
