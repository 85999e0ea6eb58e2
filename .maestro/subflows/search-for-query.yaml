# Types QUERY on Home and waits for a result.
appId: app.wordlight
---
- tapOn: Search text in photos
- inputText: ${QUERY}
- pressKey: Enter
- waitForAnimationToEnd
- assertVisible:
    id: result-tile
