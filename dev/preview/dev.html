<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Belfry dev page</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./devPage/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./devPage/main.tsx"></script>
  </body>
</html>
