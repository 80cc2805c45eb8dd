<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Firn</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
