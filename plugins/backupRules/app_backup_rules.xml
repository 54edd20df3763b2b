<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. RKStorage is the database of AsyncStorage. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
</full-backup-content>
