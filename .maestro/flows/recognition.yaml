appId: app.wordlight
name: The platform recognises a photo's text
---
- runFlow: ../subflows/scan-sample-photos.yaml
- runFlow:
    file: ../subflows/search-for-query.yaml
    env:
      QUERY: juniper+studio
- tapOn:
    id: result-tile
- scrollUntilVisible:
    element: '.*555-0123.*'
