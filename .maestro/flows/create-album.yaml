appId: app.wordlight
name: A search result becomes an album
---
- runFlow: ../subflows/scan-sample-photos.yaml
- runFlow:
    file: ../subflows/search-for-query.yaml
    env:
      QUERY: sourdough
- tapOn: Create album
- waitForAnimationToEnd
- tapOn:
    text: Create album
    below: Album name
- assertVisible: '\d+ added.*'
