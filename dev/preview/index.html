<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
    <title>Gustline preview</title>
  </head>
  <body>
    <iframe id="phone" title="Gustline" src="./app.html"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel/panel.jsx"></script>
  </body>
</html>
