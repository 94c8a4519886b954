<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalktally</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone, a flex item does not shrink by default. */
      svg {
        flex-shrink: 0;
      }
    </style>
    <script>
      // react-native-web renders further list rows in an idle callback without a timeout, and
      // Chromium can stop granting idle periods after a scroll. React Native uses a 50 ms timer.
      const requestIdle = window.requestIdleCallback;
      if (requestIdle) window.requestIdleCallback = (task) => requestIdle(task, { timeout: 50 });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
