<?xml version="1.0" encoding="utf-8"?>
<!--
  A device-to-device transfer has no rules here, so it carries the database. It never carries the
  inbox, which is in the no-backup directory.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
</data-extraction-rules>
