appId: app.wordlight
name: A search link sets the query of the running app
---
- runFlow: ../subflows/scan-sample-photos.yaml
- runFlow:
    file: ../subflows/open-link.yaml
    env:
      LINK: wordlight://search?q=xylophone
- assertVisible: No photos contain this text
