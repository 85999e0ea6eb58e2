appId: app.wordlight
name: The index survives a restart
---
- runFlow: ../subflows/scan-sample-photos.yaml
- launchApp
- runFlow:
    file: ../subflows/search-for-query.yaml
    env:
      QUERY: sourdough
