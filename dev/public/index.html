<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- Without viewport-fit=cover, a mobile browser reports safe-area insets of 0. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
