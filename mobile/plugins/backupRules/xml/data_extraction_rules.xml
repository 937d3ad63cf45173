<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Cloud backup stops above 25 MB, so it leaves out the attachments. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite/" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite/" />
    <include domain="file" path="attachments/" />
  </device-transfer>
</data-extraction-rules>
