appId: app.wordlight
name: A link is not replayed after process death
tags:
  - android
---
- runFlow: ../subflows/scan-sample-photos.yaml
- stopApp
- openLink: wordlight://search?q=xylophone
- assertVisible: No photos contain this text
- pressKey: Home
- killApp
- launchApp:
    stopApp: false
- assertVisible:
    id: result-tile
- assertNotVisible: xylophone
