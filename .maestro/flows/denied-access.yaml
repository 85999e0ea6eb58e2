appId: app.wordlight
name: Denying photo access shows the blocking message
---
- launchApp:
    clearState: true
    permissions:
      all: unset
- tapOn: Allow photo access
- tapOn: Don.t allow|Deny
- assertVisible: Open Settings
