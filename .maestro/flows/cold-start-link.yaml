appId: app.wordlight
name: A search link starts the app with its query
---
- runFlow: ../subflows/scan-sample-photos.yaml
- stopApp
- runFlow:
    file: ../subflows/open-link.yaml
    env:
      LINK: wordlight://search?q=xylophone
- assertVisible: No photos contain this text
