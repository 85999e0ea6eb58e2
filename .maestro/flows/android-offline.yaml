appId: app.wordlight
name: Scanning and search need no network
tags:
  - android
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- runFlow: ../subflows/scan-sample-photos.yaml
- runFlow:
    file: ../subflows/search-for-query.yaml
    env:
      QUERY: sourdough
