<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#F8F3EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#161C2B" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f8f3ea;
      }
      #root {
        display: flex;
      }
      /* A long list swaps its own rows, and jumps by screens if the browser also corrects for that. */
      #root * {
        overflow-anchor: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161c2b;
          color: #fff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Switch JavaScript on to use Parenting Activity Planner.</noscript>
    <div id="root"></div>
  </body>
</html>
