<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Belfry</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app/page.css" />
    <link rel="stylesheet" href="./device/systemUi.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="toasts" aria-live="polite"></div>
    <script type="module" src="./app/main.tsx"></script>
  </body>
</html>
