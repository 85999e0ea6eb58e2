appId: app.wordlight
name: A Spotlight result opens Photo detail on a cold start
tags:
  - ios
---
- runFlow: ../subflows/scan-sample-photos.yaml
- pressKey: Home
- stopApp
- swipe:
    start: 50%, 40%
    end: 50%, 80%
- inputText: sourdough
- tapOn: .*HARBOUR CAFE.*
- assertVisible: Copy all
