<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>Coop Portal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
