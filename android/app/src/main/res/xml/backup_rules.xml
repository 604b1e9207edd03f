<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The files directory holds only the installed database and downloaded sets. -->
<full-backup-content>
    <exclude domain="file" path="." />
</full-backup-content>
