<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The files directory holds only the installed database and downloaded sets. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
