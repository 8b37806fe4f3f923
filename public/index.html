<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#fbf3e6" />
    <link rel="icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <title>Learning Garden</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #fbf3e6;
        touch-action: none;
        -webkit-touch-callout: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body oncontextmenu="return false;">
    <noscript>The garden needs JavaScript. Bahçe için JavaScript gerekir.</noscript>
    <div id="root"></div>
  </body>
</html>
