<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8.1 and earlier, which cannot limit a rule to a device transfer. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
</full-backup-content>
