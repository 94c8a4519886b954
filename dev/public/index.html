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
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
