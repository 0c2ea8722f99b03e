<?xml version="1.0" encoding="utf-8"?>
<!--
  Users enter their servers' addresses, so no domain can be listed here. Unraid serves plain http
  by default, and a home network may have its own certificate authority.
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
