<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
  <include domain="file" path="attachments/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
