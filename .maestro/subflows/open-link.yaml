# Opens LINK and accepts the confirmation that iOS shows the first time.
appId: app.wordlight
---
- openLink: ${LINK}
- runFlow:
    when:
      platform: iOS
      visible: Open
    commands:
      - tapOn: Open
