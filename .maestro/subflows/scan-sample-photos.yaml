# Adds two photos to the library and builds a new index. Ends on Home.
appId: app.wordlight
---
- addMedia:
    - ../../dev/public/samples/cafe-receipt.jpg
    - ../../dev/public/samples/business-card.jpg
- launchApp:
    clearState: true
- assertVisible: No photos scanned yet
- tapOn: Scan
- tapOn: All photos.*
- tapOn: Start
- extendedWaitUntil:
    visible: '.* photos scanned, .* with text.*'
    timeout: 180000
